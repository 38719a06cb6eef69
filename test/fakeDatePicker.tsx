import { TextInput } from 'react-native';

import type { DatePickerAdapter } from '../src/types/datePicker';

/** Tests pick a date by changing the text of the input labelled "Calendar". */
export const fakeDatePicker: DatePickerAdapter = {
  kind: 'inline',
  Calendar: ({ value, onChange }) => (
    <TextInput accessibilityLabel="Calendar" value={value} onChangeText={onChange} />
  ),
};
