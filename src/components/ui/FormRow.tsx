import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme';

interface FormRowProps {
  children: ReactNode;
  /** The relative width of each child; equal by default. */
  weights?: readonly number[];
}

/** Lays out fields or buttons side by side. */
export function FormRow({ children, weights }: FormRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} style={{ flex: weights?.[index] ?? 1 }}>
            {child}
          </View>
        ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.sm + spacing.xxs },
}));
