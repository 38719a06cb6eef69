import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../test/renderWithProviders';
import { pressButton } from '../../../test/userActions';
import { ProfileNavigator } from '../../navigation/ProfileNavigator';

it.each([
  ['Terms of use', 'Keeping your access safe'],
  ['Privacy', 'What stays on your phone'],
  ['Investment risk', 'Your capital is at risk'],
  ['How values are calculated', 'Performance'],
  ['Font licences', 'Source Serif 4'],
])('opens "%s" without a connection', async (title, expectedHeading) => {
  renderWithProviders(<ProfileNavigator />, { isOffline: true });
  await pressButton('Legal notices');

  await pressButton(title);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});
