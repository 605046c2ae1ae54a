import type { ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps, type ViewStyle } from 'react-native';

import { createStyles, spacing } from '../../theme';
import { useBottomInset } from './useBottomInset';

interface ScreenProps {
  header?: ReactNode;
  children: ReactNode;
}

/** The background and header of a screen that lays out its own content, such as a list or map. */
export function Screen({ header, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      {header}
      {children}
    </View>
  );
}

/** Returns the `contentContainerStyle` of a screen's list: gutters, gaps and the bottom inset. */
export function useContentStyle(): ViewStyle {
  return {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: useBottomInset(),
  };
}

/** A screen whose content scrolls below its header. */
export function ScrollScreen({
  header,
  contentContainerStyle,
  ...scrollProps
}: ScreenProps & ScrollViewProps): ReactNode {
  const contentStyle = useContentStyle();
  return (
    <Screen header={header}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyle, contentContainerStyle]}
        {...scrollProps}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
