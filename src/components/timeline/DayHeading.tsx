import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { countDaysBetween, type LocalDate } from '../../domain/time';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNow';
import { capitalize } from '../../i18n/format/upperCase';
import { createStyles } from '../../theme';
import { Badge, SectionHeader } from '../ui';

const RELATIVE_DAYS: Partial<Record<number, 'yesterday' | 'today' | 'tomorrow'>> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};

interface DayHeadingProps {
  firstDate: LocalDate;
  /** After `firstDate` for consecutive days that have only a stay. */
  lastDate: LocalDate;
  isOutsideTrip: boolean;
}

function useDayTitle(firstDate: LocalDate, lastDate: LocalDate): { title: string; detail: string } {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormat();
  const relativeDay = RELATIVE_DAYS[countDaysBetween(useToday(), firstDate)];
  const dates = formatDateRange(firstDate, lastDate);
  if (firstDate !== lastDate) {
    return {
      title: dates,
      detail: t('trips.days', { count: countDaysBetween(firstDate, lastDate) + 1 }),
    };
  }
  return relativeDay
    ? { title: t(`format.relativeDay.${relativeDay}`), detail: formatDate(firstDate) }
    : { title: capitalize(formatDate(firstDate, 'weekday')), detail: dates };
}

export const DayHeading = memo(function DayHeading({
  firstDate,
  lastDate,
  isOutsideTrip,
}: DayHeadingProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, detail } = useDayTitle(firstDate, lastDate);
  return (
    <View style={styles.heading}>
      <SectionHeader variant="subheading" title={title} detail={detail} />
      {isOutsideTrip && (
        <Badge
          tone="warning"
          icon="alert-circle-outline"
          label={t('trips.timeline.outsideDates')}
          style={styles.badge}
        />
      )}
    </View>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  heading: { gap: spacing.xs, marginHorizontal: spacing.gutter, marginTop: spacing.md },
  badge: { alignSelf: 'flex-start' },
}));
