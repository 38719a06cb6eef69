import DateTimePicker, {
  DateTimePickerAndroid,
  type BaseProps,
} from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { CalendarProps, DatePickerAdapter, DatePickerOptions } from '../../types/datePicker';
import { parseCalendarDate, toCalendarDate } from '../../utils/dates';

const MONDAY = 1;

function toNativeProps({ value, minDate, maxDate, onChange }: DatePickerOptions): BaseProps {
  return {
    value: parseCalendarDate(value),
    minimumDate: parseCalendarDate(minDate),
    maximumDate: parseCalendarDate(maxDate),
    onValueChange: (_event, date) => onChange(toCalendarDate(date)),
  };
}

function Calendar({ scheme, accentColor, ...options }: CalendarProps): ReactElement {
  return (
    <DateTimePicker
      {...toNativeProps(options)}
      mode="date"
      display="inline"
      themeVariant={scheme}
      accentColor={accentColor}
    />
  );
}

function openDialog({ onDismiss, ...options }: DatePickerOptions & { onDismiss: () => void }): () => void {
  DateTimePickerAndroid.open({ ...toNativeProps(options), mode: 'date', firstDayOfWeek: MONDAY, onDismiss });
  return () => void DateTimePickerAndroid.dismiss('date');
}

export const datePicker: DatePickerAdapter =
  Platform.OS === 'android' ? { kind: 'dialog', openDialog } : { kind: 'inline', Calendar };
