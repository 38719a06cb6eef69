import type { DatePickerAdapter } from './datePicker';

/** The capabilities that a browser lacks. Each entry point passes its own to the app. */
export interface DeviceAdapters {
  datePicker: DatePickerAdapter;
}
