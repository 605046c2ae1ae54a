import { useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { createStyles, spacing } from '../../theme';
import { Screen, useContentStyle } from './Screen';
import { useBottomInset } from './useBottomInset';

interface FormScreenProps {
  header?: ReactNode;
  /** The submit button. It stays in view, above the keyboard. */
  footer?: ReactNode;
  /** The space to keep visible below the focused field. */
  keyboardClearance?: number;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** A screen that scrolls the focused field clear of the keyboard and the footer. */
export function FormScreen({
  header,
  footer,
  keyboardClearance = spacing.xxl,
  scrollRef,
  children,
}: FormScreenProps): ReactNode {
  const styles = useStyles();
  const contentStyle = useContentStyle();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen header={header}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={(footer ? footerHeight : 0) + keyboardClearance}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyle, !!footer && styles.contentAboveFooter]}
      >
        {children}
      </KeyboardAwareScrollView>
      {!!footer && (
        <KeyboardStickyView offset={{ opened: bottomInset - spacing.md }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: bottomInset }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  contentAboveFooter: { paddingBottom: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    backgroundColor: colors.background,
  },
}));
