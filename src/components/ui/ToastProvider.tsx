import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';

import { createStyles, durations, sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { useTabBarOffset } from './useBottomInset';

const TOAST_KINDS = {
  success: { icon: 'checkmark-circle', durationMs: 2500 },
  info: { icon: 'information-circle', durationMs: 4000 },
  error: { icon: 'alert-circle', durationMs: 6000 },
} as const;

type ToastKind = keyof typeof TOAST_KINDS;
type ShowToast = (message: string, kind?: ToastKind) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const bottom = useTabBarOffset() + sizes.tabBar + spacing.md;
  const [toast, setToast] = useState<{ message: string; kind: ToastKind } | null>(null);

  const showToast = useCallback<ShowToast>((message, kind = 'success') => {
    setToast({ message, kind });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), TOAST_KINDS[toast.kind].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <KeyboardStickyView style={[styles.container, { bottom }]}>
          <Animated.View
            accessible
            role="status"
            entering={FadeIn.duration(durations.short)}
            style={styles.toast}
          >
            <Icon name={TOAST_KINDS[toast.kind].icon} color="onInverse" />
            <Text variant="label" color="onInverse" style={styles.message}>
              {toast.message}
            </Text>
          </Animated.View>
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
}

/** Returns a function that shows a brief message, replacing the previous one. */
export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast requires a UiProvider ancestor.');
  return showToast;
}

const useStyles = createStyles(({ colors, radii, elevation }) => ({
  container: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.featuredCard,
    backgroundColor: colors.inverse,
    ...elevation.floating,
  },
  message: { flexShrink: 1 },
}));
