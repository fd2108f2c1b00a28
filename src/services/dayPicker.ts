import type { ComponentType } from 'react';

export interface DayPickerProps {
  /** For screen readers. */
  label: string;
  /** YYYY-MM-DD */
  value: string;
  onChange(day: string): void;
}

/** A control that shows a day and lets the user pick another in the system's calendar. */
export type DayPicker = ComponentType<DayPickerProps>;
