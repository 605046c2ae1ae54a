import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LocalDate } from '../../../domain/time';
import { useFormat } from '../../../hooks/useFormat';
import { createStyles } from '../../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

interface CalendarDayProps {
  date: LocalDate;
  isSelected: boolean;
  isToday: boolean;
  isDisabled: boolean;
  highlightedRange?: DateRange | null;
  onPress: (date: LocalDate) => void;
}

export function CalendarDay({
  date,
  isSelected,
  isToday,
  isDisabled,
  highlightedRange: range,
  onPress,
}: CalendarDayProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dateText = useFormat().formatDate(date, 'longWithYear');
  const isHighlighted = !!range && date >= range.startDate && date <= range.endDate;
  return (
    <Touchable
      testID={`calendar-day-${date}`}
      aria-label={isSelected ? t('common.calendar.selectedDay', { date: dateText }) : dateText}
      isDisabled={isDisabled}
      onPress={() => onPress(date)}
      style={styles.cell}
    >
      {isHighlighted && date > range.startDate && <View style={[styles.band, styles.leftHalf]} />}
      {isHighlighted && date < range.endDate && <View style={[styles.band, styles.rightHalf]} />}
      <View
        style={[
          styles.circle,
          isHighlighted && styles.highlighted,
          isToday && styles.today,
          isSelected && styles.selected,
        ]}
      >
        <Text
          variant={isSelected ? 'bodyStrong' : 'body'}
          color={isSelected ? 'onAccent' : 'textPrimary'}
          maxFontSizeMultiplier={1.3}
          isTabular
        >
          {Number(date.slice(-2))}
        </Text>
      </View>
    </Touchable>
  );
}

const CIRCLE_SIZE = 40;

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  cell: { flex: 1, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  band: { position: 'absolute', height: CIRCLE_SIZE, backgroundColor: colors.accentTint },
  leftHalf: { left: 0, right: '50%' },
  rightHalf: { left: '50%', right: 0 },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  highlighted: { backgroundColor: colors.accentTint },
  today: { borderWidth: 1, borderColor: colors.accent },
  selected: { backgroundColor: colors.accent },
}));
