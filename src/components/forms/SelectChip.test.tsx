import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../test/renderWithProviders';
import { SelectChip } from './SelectChip';

const OPTIONS = [
  { value: null, label: 'All types' },
  { value: 'fee', label: 'Fee' },
];

const onChange = jest.fn();

beforeEach(() => {
  renderWithProviders(<SelectChip title="Type" options={OPTIONS} value={null} onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Type, All types' }));
});

it('checks the current option', () => {
  expect(screen.getByRole('radio', { name: 'All types' })).toBeChecked();
});

it('reports the picked option', () => {
  fireEvent.press(screen.getByRole('radio', { name: 'Fee' }));

  expect(onChange).toHaveBeenCalledWith('fee');
});

it('closes its sheet when an option is picked', () => {
  fireEvent.press(screen.getByRole('radio', { name: 'Fee' }));

  expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
});
