import { fireEvent, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { renderWithProviders } from '../../../test/renderWithProviders';
import { ConfirmDialog } from './ConfirmDialog';

const PROPS = {
  isOpen: true,
  icon: 'trash-outline',
  title: 'Delete this beneficiary?',
  message: 'Existing payments are not affected.',
  confirmLabel: 'Delete',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

it.each([
  ['Delete', 'onConfirm'],
  ['Cancel', 'onCancel'],
])('answers %s with %s', (name, handlerName) => {
  renderWithProviders(<ConfirmDialog {...PROPS} />);

  fireEvent.press(screen.getByRole('button', { name }));

  expect(PROPS[handlerName]).toHaveBeenCalledTimes(1);
});

it('ignores a tap outside while its action runs', () => {
  renderWithProviders(<ConfirmDialog {...PROPS} isLoading />);

  fireEvent.press(screen.getByTestId('backdrop', { includeHiddenElements: true }));

  expect(PROPS.onCancel).not.toHaveBeenCalled();
});

it('keeps its buttons outside the text that scrolls', () => {
  renderWithProviders(<ConfirmDialog {...PROPS} />);

  expect(within(screen.UNSAFE_getByType(ScrollView)).queryAllByRole('button')).toHaveLength(0);
});
