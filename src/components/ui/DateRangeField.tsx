import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../domain/time';
import { useFormat } from '../../hooks/useFormat';
import { Calendar, type CalendarOptions } from './calendar/Calendar';
import type { DateRange } from './calendar/CalendarDay';
import { PickerField, type PickerFieldProps } from './PickerField';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface DateRangeFieldProps extends Omit<PickerFieldProps, 'value' | 'onPress'>, CalendarOptions {
  value: DateRange | null;
  onChange: (range: DateRange) => void;
}

/** The first press in the calendar starts the range, and the second ends it. */
export function DateRangeField({
  value,
  initialDate,
  minDate,
  maxDate,
  onChange,
  ...fieldProps
}: DateRangeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const [startDate, setStartDate] = useState<LocalDate | null>(null);
  const savedDates = value ? [value.startDate, value.endDate] : [];

  const closeSheet = () => {
    setIsOpen(false);
    setStartDate(null);
  };

  const selectDate = (date: LocalDate) => {
    if (!startDate || date < startDate) {
      setStartDate(date);
      return;
    }
    closeSheet();
    onChange({ startDate, endDate: date });
  };

  return (
    <>
      <PickerField
        value={value && formatDateRange(value.startDate, value.endDate)}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <Sheet isVisible={isOpen} title={fieldProps.label} onClose={closeSheet}>
        <Text color="textSecondary" aria-live="polite">
          {startDate ? t('common.calendar.chooseEnd') : t('common.calendar.chooseStart')}
        </Text>
        <Calendar
          {...{ initialDate, minDate, maxDate }}
          selectedDates={startDate ? [startDate] : savedDates}
          highlightedRange={startDate ? null : value}
          onSelect={selectDate}
        />
      </Sheet>
    </>
  );
}
