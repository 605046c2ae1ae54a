import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, sizes } from '../../theme';
import { ListRow, RowGroup, Skeleton, SkeletonGroup } from '../ui';

const SKELETON_TITLE_WIDTHS = ['70%', '55%', '80%'] as const;

export interface SearchOption {
  title: string;
  subtitle?: string;
  leading: ReactNode;
  /** A short value at the end of the row, such as a distance. */
  value?: string;
  onPress: () => void;
}

export function SearchOptionList({ options }: { options: readonly SearchOption[] }): ReactNode {
  return (
    <RowGroup>
      {options.map((option, index) => (
        <ListRow key={`${index}:${option.title}`} trailing={null} {...option} />
      ))}
    </RowGroup>
  );
}

export function SearchOptionSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <SkeletonGroup>
      <RowGroup>
        {SKELETON_TITLE_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <Skeleton width={sizes.iconTile} height={sizes.iconTile} radius="field" />
            <View style={styles.text}>
              <Skeleton width={width} height={14} />
              <Skeleton width="40%" height={11} />
            </View>
          </View>
        ))}
      </RowGroup>
    </SkeletonGroup>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  text: { flex: 1, gap: spacing.sm },
}));
