import { useEffect, useRef, type RefObject } from 'react';
import { Platform, type TextInput } from 'react-native';

/** Long enough for a Modal's window to gain focus, which no event reports. */
const ANDROID_FOCUS_DELAY_MS = 300;

interface AutoFocusProps {
  ref: RefObject<TextInput | null>;
  autoFocus: boolean;
}

/**
 * Returns the props that focus an input as its Modal opens. On Android, `autoFocus` runs before the
 * Modal's window has focus, and the keyboard stays closed.
 */
export function useModalAutoFocus(): AutoFocusProps {
  const ref = useRef<TextInput>(null);
  const isAndroid = Platform.OS === 'android';

  useEffect(() => {
    if (!isAndroid) return;
    const timer = setTimeout(() => ref.current?.focus(), ANDROID_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isAndroid]);

  return { ref, autoFocus: !isAndroid };
}
