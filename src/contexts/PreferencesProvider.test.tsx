import { act } from '@testing-library/react-native';
import { View } from 'react-native';

import { renderWithProviders } from '../../test/renderWithProviders';
import { appearanceChanged } from '../store/preferencesSlice';

it('passes a change of appearance to the device', () => {
  const { store, adapters } = renderWithProviders(<View />);

  act(() => void store.dispatch(appearanceChanged('dark')));

  expect(adapters.setNativeAppearance).toHaveBeenLastCalledWith('dark');
});
