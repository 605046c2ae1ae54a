import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, durations, spacing } from '../../theme';
import { SheetModal } from './SheetModal';
import { Text } from './Text';

export interface SheetProps {
  isVisible: boolean;
  title: string;
  /** Called by the backdrop, a downward swipe and Android's back button. */
  onClose: () => void;
  /** False while the user must not leave, such as during a payment. */
  isDismissible?: boolean;
  /** Leaves vertical drags to the content, such as a picker's wheels. */
  hasDraggableContent?: boolean;
  children: ReactNode;
}

export function SheetHandle(): ReactNode {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

// The library's own background announces itself as a slider, in English.
export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

/** A bottom sheet as tall as its content. */
export function Sheet({
  isVisible,
  title,
  onClose,
  isDismissible = true,
  hasDraggableContent = false,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const requestClose = () => {
    if (isDismissible) onClose();
  };
  return (
    <SheetModal
      isVisible={isVisible}
      label={title}
      animationType="fade"
      onRequestClose={requestClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <View onAccessibilityEscape={requestClose} style={styles.fill}>
          <Pressable
            role="button"
            aria-label={t('common.dismiss')}
            onPress={requestClose}
            style={styles.dismissArea}
          />
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            topInset={top + spacing.xl}
            animationConfigs={{ duration: durations.medium }}
            enablePanDownToClose={isDismissible}
            enableContentPanningGesture={!hasDraggableContent}
            handleComponent={SheetHandle}
            backgroundComponent={SheetBackground}
            onClose={onClose}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View style={[styles.content, { paddingBottom: bottom + spacing.lg }]}>
                <Text role="heading" variant="heading">
                  {title}
                </Text>
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </SheetModal>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  fill: { flex: 1 },
  dismissArea: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' },
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing.sm + spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
}));
