import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { buildMonthGrid } from '../../../domain/calendar/monthGrid';
import { addMonths, getMonthStart, type LocalDate } from '../../../domain/time';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useNow';
import { capitalize } from '../../../i18n/format/upperCase';
import { useLocale } from '../../../i18n/useLocale';
import { createStyles } from '../../../theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { CalendarDay, type DateRange } from './CalendarDay';

export interface CalendarOptions {
  /** The month to open on while nothing is selected. The default is `minDate`, then today. */
  initialDate?: LocalDate | null;
  minDate?: LocalDate | null;
  maxDate?: LocalDate | null;
}

interface CalendarProps extends CalendarOptions {
  selectedDates: LocalDate[];
  highlightedRange?: DateRange | null;
  onSelect: (date: LocalDate) => void;
}

export function Calendar({
  initialDate,
  minDate,
  maxDate,
  selectedDates,
  highlightedRange,
  onSelect,
}: CalendarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormat();
  const { firstWeekday } = useLocale();
  const today = useToday();
  const [month, setMonth] = useState(
    getMonthStart(selectedDates[0] || initialDate || minDate || today),
  );
  const weeks = buildMonthGrid(month, firstWeekday);
  const monthName = capitalize(formatDate(month, 'month'));
  const weekdayNames = weeks[0]?.map((date) => formatDate(date, 'weekdayShort'));
  const nextMonth = addMonths(month, 1);
  return (
    <View>
      <View style={styles.header}>
        <IconButton
          variant="muted"
          icon="chevron-back"
          label={t('common.calendar.previousMonth')}
          isDisabled={!!minDate && month <= minDate}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text variant="subheading" align="center" aria-live="polite" style={styles.cell}>
          {monthName}
        </Text>
        <IconButton
          variant="muted"
          icon="chevron-forward"
          label={t('common.calendar.nextMonth')}
          isDisabled={!!maxDate && nextMonth > maxDate}
          onPress={() => setMonth(nextMonth)}
        />
      </View>
      <View aria-hidden style={styles.header}>
        {weekdayNames?.map((weekdayName) => (
          <Text
            key={weekdayName}
            variant="footnote"
            color="textSecondary"
            align="center"
            numberOfLines={1}
            style={styles.cell}
          >
            {weekdayName}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((date) =>
            getMonthStart(date) === month ? (
              <CalendarDay
                key={date}
                date={date}
                isSelected={selectedDates.includes(date)}
                isToday={date === today}
                isDisabled={(!!minDate && date < minDate) || (!!maxDate && date > maxDate)}
                highlightedRange={highlightedRange}
                onPress={onSelect}
              />
            ) : (
              <View key={date} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing, sizes }) => ({
  header: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.sm },
  week: { flexDirection: 'row', height: sizes.touchTarget },
  cell: { flex: 1 },
}));
