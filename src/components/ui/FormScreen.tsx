import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { spacing } from '../../theme';
import { Screen, useContentStyle } from './Screen';
import { ScreenFooter } from './ScreenFooter';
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
          <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ contentAboveFooter: { paddingBottom: spacing.lg } });
