import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { datePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const OPTIONS = { value: '2027-07-01', minDate: '2027-06-30', maxDate: '2027-09-29', onChange: jest.fn() };

/** Opens the platform's picker, and returns the props that the library received. */
const openPicker = Platform.select({
  ios() {
    render(<datePicker.Calendar {...OPTIONS} />);
    return DateTimePicker.mock.lastCall[0];
  },
  android() {
    datePicker.openDialog(OPTIONS);
    return DateTimePickerAndroid.open.mock.lastCall[0];
  },
});

it('passes each date as local noon', () => {
  expect(openPicker()).toMatchObject({
    value: new Date(2027, 6, 1, 12),
    minimumDate: new Date(2027, 5, 30, 12),
    maximumDate: new Date(2027, 8, 29, 12),
  });
});

it('reports the local day of the picked time', () => {
  const nativeProps = openPicker();

  nativeProps.onValueChange({}, new Date(2027, 6, 2, 0, 30));

  expect(OPTIONS.onChange).toHaveBeenCalledWith('2027-07-02');
});
