import { screen } from '@testing-library/react-native';

import { ProfileNavigator } from '../src/navigation/ProfileNavigator';
import { fakeApi } from './fakeApi';
import { createProfile } from './profileFactories';
import { renderWithProviders } from './renderWithProviders';

/** Renders the Profile tab, and resolves once it shows `profile`. */
export async function renderProfileTab(profile = createProfile()) {
  fakeApi.stubResponse('GET /me', profile);
  const view = renderWithProviders(<ProfileNavigator />);
  await screen.findByText(profile.fullName);
  return view;
}
