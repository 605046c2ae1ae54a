import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { createStyles } from '../../theme';
import { Text } from '../ui';

const UNASSIGNED_MARK = '–';

interface FlightFactTileProps {
  label: string;
  /** Null until the airline assigns it. */
  value: string | null;
  /** Shown struck through, and highlights the tile. */
  previousValue?: string | null;
  /** Sets `value` smaller than a gate or terminal code. */
  isWord?: boolean;
}

export function FlightFactTile({
  label,
  value,
  previousValue,
  isWord,
}: FlightFactTileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const spokenValue = value ?? t('segmentDetail.board.unassigned');
  const accessibleName = previousValue
    ? t('segmentDetail.board.changedFact', { label, value: spokenValue, previousValue })
    : t('segmentDetail.board.fact', { label, value: spokenValue });
  return (
    <View
      accessible
      role="group"
      aria-label={accessibleName}
      style={[styles.tile, isCompact && styles.compact, !!previousValue && styles.changed]}
    >
      <Text variant="overline" color={previousValue ? 'accent' : 'textSecondary'}>
        {label}
      </Text>
      <View style={styles.values}>
        <Text
          variant={isWord ? 'subheading' : 'heading'}
          color={previousValue ? 'accent' : value ? 'textPrimary' : 'textSecondary'}
        >
          {value ?? UNASSIGNED_MARK}
        </Text>
        {!!previousValue && (
          <Text variant="caption" color="textSecondary" isStruck>
            {previousValue}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xxs,
    minWidth: '28%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
  compact: { paddingHorizontal: spacing.sm },
  changed: { backgroundColor: colors.accentTint },
  values: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs + spacing.xxs },
}));
