import { useState, type ReactNode } from 'react';

import { getYear, type LocalDate } from '../../domain/time';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNow';
import { Calendar, type CalendarOptions } from './calendar/Calendar';
import type { DateRange } from './calendar/CalendarDay';
import { PickerField, type PickerFieldProps } from './PickerField';
import { Sheet } from './Sheet';

interface DateFieldProps extends Omit<PickerFieldProps, 'value' | 'onPress'>, CalendarOptions {
  value: LocalDate | null;
  /** Days to tint for orientation, such as those of the trip. */
  highlightedRange?: DateRange | null;
  onChange: (date: LocalDate) => void;
}

export function DateField({
  value,
  initialDate,
  minDate,
  maxDate,
  highlightedRange,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactNode {
  const { formatDate } = useFormat();
  const currentYear = getYear(useToday());
  const [isOpen, setIsOpen] = useState(false);
  const valueText =
    value && formatDate(value, getYear(value) === currentYear ? 'medium' : 'shortWithYear');
  return (
    <>
      <PickerField value={valueText} onPress={() => setIsOpen(true)} {...fieldProps} />
      <Sheet isVisible={isOpen} title={fieldProps.label} onClose={() => setIsOpen(false)}>
        <Calendar
          {...{ initialDate, minDate, maxDate, highlightedRange }}
          selectedDates={value ? [value] : []}
          onSelect={(date) => {
            setIsOpen(false);
            onChange(date);
          }}
        />
      </Sheet>
    </>
  );
}
