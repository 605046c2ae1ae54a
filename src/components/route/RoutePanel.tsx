import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Route } from '../../domain/models';
import { createStyles, durations, spacing } from '../../theme';
import { Icon, SheetBackground, SheetHandle, Text, Touchable } from '../ui';
import { RouteSteps } from './RouteSteps';

const HANDLE_HEIGHT = spacing.xl;
/** Keeps the two snap points apart on a small screen with large text. */
const MIN_EXPANSION = spacing.xl;

interface RoutePanelProps {
  /** The collapsed height, at most the latest value of `onContentHeight`. */
  height: number;
  maxHeight: number;
  onContentHeight: (height: number) => void;
  steps: Route['steps'];
  children: ReactNode;
}

/** A sheet that rests at the height of `children`, and pulls up to reveal the steps. */
export function RoutePanel({
  height,
  maxHeight,
  onContentHeight,
  steps,
  children,
}: RoutePanelProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [snapIndex, setSnapIndex] = useState(0);
  const hasSteps = steps.length > 0;
  const isExpanded = snapIndex > 0;

  const bottomPadding = Math.max(insets.bottom, hasSteps ? spacing.xs : spacing.lg);

  useEffect(() => {
    if (!hasSteps) sheetRef.current?.collapse();
  }, [hasSteps]);

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animateOnMount={false}
      animationConfigs={{ duration: durations.medium }}
      enableDynamicSizing={false}
      snapPoints={[Math.min(height, maxHeight - MIN_EXPANSION), maxHeight]}
      handleComponent={SheetHandle}
      backgroundComponent={SheetBackground}
      backgroundStyle={styles.background}
      onChange={setSnapIndex}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View style={[styles.content, { paddingBottom: bottomPadding }]}>
          <View
            onLayout={({ nativeEvent: { layout } }) =>
              layout.height > 0 && onContentHeight(HANDLE_HEIGHT + layout.height + bottomPadding)
            }
          >
            <View style={styles.summary}>{children}</View>
            {hasSteps && (
              <Touchable
                aria-expanded={isExpanded}
                onPress={() => sheetRef.current?.snapToIndex(isExpanded ? 0 : 1)}
                style={styles.toggle}
              >
                <Text variant="label" color="accent">
                  {isExpanded
                    ? t('route.hideSteps')
                    : t('route.showSteps', { count: steps.length })}
                </Text>
                <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} size={16} color="accent" />
              </Touchable>
            )}
          </View>
          <RouteSteps steps={steps} />
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = createStyles(({ sizes, elevation }) => ({
  background: elevation.floating,
  content: { paddingHorizontal: spacing.gutter },
  summary: { gap: spacing.lg, paddingTop: spacing.xs },
  toggle: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
}));
