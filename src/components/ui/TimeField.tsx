import { useState, type ReactNode } from 'react';

import { useFormat } from '../../hooks/useFormat';
import { usePlatform } from '../../platform/PlatformContext';
import { PickerField, type PickerFieldProps } from './PickerField';

interface TimeFieldProps extends Omit<PickerFieldProps, 'value' | 'onPress'> {
  /** A wall time as "HH:mm"; null or empty when none is chosen. */
  value: string | null;
  /** Where the picker starts while `value` is empty. */
  initialTime?: string;
  onChange: (time: string) => void;
}

export function TimeField({
  value,
  initialTime = '12:00',
  onChange,
  ...fieldProps
}: TimeFieldProps): ReactNode {
  const { TimePicker } = usePlatform();
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        value={value && format.formatTime(value)}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <TimePicker
          title={fieldProps.label}
          initialTime={value || initialTime}
          onConfirm={(time) => {
            setIsOpen(false);
            onChange(time);
          }}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
