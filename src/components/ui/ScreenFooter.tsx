import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles, spacing } from '../../theme';
import { BottomFade } from './BottomFade';
import { useBottomInset } from './useBottomInset';

/** Holds a screen's main action below its scrolling content. */
export function ScreenFooter({
  children,
  onLayout,
}: Pick<ViewProps, 'children' | 'onLayout'>): ReactNode {
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  return (
    <View onLayout={onLayout}>
      <View>
        <BottomFade fadeHeight={spacing.lg} solidHeight={0} />
      </View>
      <View style={[styles.content, { paddingBottom }]}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    backgroundColor: colors.background,
  },
}));
