import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import type { LocalDate } from '../../domain/time';
import { useFormat } from '../../hooks/useFormat';
import { createStyles } from '../../theme';
import { Chip } from '../ui';

/** Beyond this many days, "Mon 10" no longer identifies a date at a glance. */
const MAX_WEEKDAY_LABEL_COUNT = 14;

interface DayChipsProps {
  dates: readonly LocalDate[];
  /** Null is "All". */
  selectedDate: LocalDate | null;
  onSelect: (date: LocalDate | null) => void;
}

export function DayChips({ dates, selectedDate, onSelect }: DayChipsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormat();

  function getLabel(date: LocalDate): string {
    if (dates.length > MAX_WEEKDAY_LABEL_COUNT) return formatDate(date, 'short');
    const weekday = formatDate(date, 'weekdayShort');
    return t('map.trip.dayChip', { weekday, day: formatDate(date, 'day') });
  }

  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label={t('map.trip.days')}
      data={['all', ...dates]}
      keyExtractor={(date) => date}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => {
        const date = item === 'all' ? null : item;
        return (
          <Chip
            isFloating
            label={date ? getLabel(date) : t('map.trip.allDays')}
            aria-label={date ? formatDate(date, 'long') : undefined}
            isSelected={date === selectedDate}
            onPress={() => onSelect(date)}
          />
        );
      }}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  // A list clips its content, so it is padded to leave room for the chips' shadows.
  list: { marginVertical: -spacing.lg },
  content: {
    gap: spacing.sm,
    paddingVertical: spacing.lg,
    paddingLeft: spacing.sm,
    paddingRight: spacing.gutter,
  },
}));
