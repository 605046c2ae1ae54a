import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { createStyles } from '../../theme';
import { Card } from './Card';
import { Divider } from './Divider';

interface RowGroupProps {
  children: ReactNode;
  /** Marks the rows as the options of one choice, and names that choice. */
  radioGroupLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** A card of rows with a divider between each pair. It renders nothing without rows. */
export function RowGroup({ children, radioGroupLabel, style }: RowGroupProps): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <Card
      role={radioGroupLabel ? 'radiogroup' : undefined}
      aria-label={radioGroupLabel}
      padding="none"
      style={[styles.group, style]}
    >
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  group: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xxs },
}));
