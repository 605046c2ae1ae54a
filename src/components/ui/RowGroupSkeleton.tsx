import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { RowGroup } from './RowGroup';
import { Skeleton } from './Skeleton';

const TITLE_WIDTHS = ['70%', '55%', '80%'] as const;

/** The shape of a RowGroup whose rows have an icon and two lines. It belongs in a SkeletonGroup. */
export function RowGroupSkeleton({ rowCount }: { rowCount: number }): ReactNode {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={sizes.iconTile} height={sizes.iconTile} radius="field" />
          <View style={styles.text}>
            <Skeleton width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} height={14} />
            <Skeleton width="40%" height={11} />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  text: { flex: 1, gap: spacing.sm },
});
