import { AccessibilityInfo } from 'react-native';

import { renderWithProviders } from '../../../test/renderWithProviders';
import { PinInput } from '../forms/PinInput';
import { TextField } from '../forms/TextField';
import { Notice } from './Notice';
import { StateView } from './StateView';

const MESSAGE = 'That didn’t work';

it.each([
  { name: 'an error notice', element: <Notice kind="error" message={MESSAGE} /> },
  { name: 'an error state', element: <StateView kind="error" title={MESSAGE} /> },
  { name: 'a field error', element: <TextField label="Reference" value="" error={MESSAGE} /> },
  { name: 'a PIN error', element: <PinInput variant="sheet" error={MESSAGE} onSubmit={jest.fn()} /> },
])('announces $name', ({ element }) => {
  renderWithProviders(element);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(MESSAGE);
});

it('does not interrupt a screen reader for an information notice', () => {
  renderWithProviders(<Notice kind="info" message={MESSAGE} />);

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
