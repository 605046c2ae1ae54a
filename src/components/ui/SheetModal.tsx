import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

interface SheetModalProps {
  isVisible: boolean;
  /** The accessible name. */
  label: string;
  animationType: 'fade' | 'slide';
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * The native Modal around a sheet. It keeps the React context of its parent, confines the screen
 * reader and receives Android's back button.
 */
export function SheetModal({
  isVisible,
  label,
  animationType,
  onRequestClose,
  children,
}: SheetModalProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={isVisible}
      animationType={isMotionReduced ? 'none' : animationType}
      onRequestClose={onRequestClose}
    >
      <GestureHandlerRootView>{children}</GestureHandlerRootView>
    </Modal>
  );
}
