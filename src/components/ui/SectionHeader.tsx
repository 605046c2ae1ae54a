import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '../../theme';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** Secondary text on the title's baseline. */
  detail?: string;
  /** `overline` titles a group of form fields. */
  variant?: 'heading' | 'subheading' | 'overline';
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({
  title,
  detail,
  variant = 'heading',
  trailing,
  style,
}: SectionHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.header, style]}>
      <View style={styles.text}>
        <Text
          role="heading"
          variant={variant}
          color={variant === 'overline' ? 'textSecondary' : 'textPrimary'}
          style={styles.title}
        >
          {title}
        </Text>
        {!!detail && (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
}));
