import { useCallback } from 'react';

import { playHaptic } from './haptics';
import { useToast } from './ToastProvider';

/** Returns a function that confirms a completed action with a haptic and a toast. */
export function useSuccessFeedback(): (message: string) => void {
  const showToast = useToast();
  return useCallback(
    (message) => {
      playHaptic();
      showToast(message);
    },
    [showToast],
  );
}
