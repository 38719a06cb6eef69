import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../test/renderWithProviders';
import { DateField } from './DateField';

const onChange = jest.fn();

function openPicker(adapters) {
  const app = renderWithProviders(
    <DateField
      label="From"
      value="2027-01-07"
      minDate="2027-01-01"
      maxDate="2027-12-31"
      onChange={onChange}
    />,
    { adapters },
  );
  fireEvent.press(screen.getByRole('button', { name: 'From, 7 Jan 2027' }));
  return app;
}

describe('with an inline calendar', () => {
  it('reports the selected date on Done', () => {
    openPicker();
    fireEvent.changeText(screen.getByLabelText('Calendar'), '2027-02-01');

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onChange).toHaveBeenCalledWith('2027-02-01');
  });

  it('discards the selected date on Close', () => {
    openPicker();
    fireEvent.changeText(screen.getByLabelText('Calendar'), '2027-02-01');

    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(onChange).not.toHaveBeenCalled();
  });
});

describe('with a system dialog', () => {
  const closeDialog = jest.fn();
  const datePicker = { kind: 'dialog', openDialog: jest.fn(() => closeDialog) };

  it('reports the date that the dialog confirms', () => {
    openPicker({ datePicker });

    act(() => datePicker.openDialog.mock.lastCall[0].onChange('2027-02-01'));

    expect(onChange).toHaveBeenCalledWith('2027-02-01');
  });

  it('closes the dialog when the session locks', async () => {
    const { lockSession } = openPicker({ datePicker });

    await lockSession();

    expect(closeDialog).toHaveBeenCalledTimes(1);
  });
});
