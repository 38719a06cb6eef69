import type { ComponentType } from 'react';

/** All dates are `YYYY-MM-DD`. */
export interface DatePickerOptions {
  value: string;
  minDate: string;
  maxDate: string;
  onChange: (date: string) => void;
}

export interface CalendarProps extends DatePickerOptions {
  scheme: 'light' | 'dark';
  accentColor: string;
}

/** A calendar that the app shows in its own sheet, or a system dialog. `openDialog` returns its close function. */
export type DatePickerAdapter =
  | { kind: 'inline'; Calendar: ComponentType<CalendarProps> }
  | { kind: 'dialog'; openDialog: (options: DatePickerOptions & { onDismiss: () => void }) => () => void };
