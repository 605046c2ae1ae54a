import type { ComponentType } from 'react';

export interface TimePickerProps {
  title: string;
  /** A wall time as "HH:mm". */
  initialTime: string;
  onConfirm: (time: string) => void;
  onCancel: () => void;
}

/** A modal picker that is open for as long as it is mounted. */
export type TimePicker = ComponentType<TimePickerProps>;
