import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { IconButton } from './IconButton';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import type { SheetProps } from './Sheet';

/** A full-height modal with a close button, for a search and its list. Its content has no padding. */
export function FullScreenSheet({
  isVisible,
  title,
  onClose,
  children,
}: Pick<SheetProps, 'isVisible' | 'title' | 'onClose' | 'children'>): ReactNode {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const closeButton = <IconButton icon="close" label={t('common.close')} onPress={onClose} />;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={isVisible}
      animationType={isMotionReduced ? 'none' : 'slide'}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <Screen header={<ScreenHeader title={title} leading={closeButton} />}>
          <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.content}>
            {children}
          </KeyboardAvoidingView>
        </Screen>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
