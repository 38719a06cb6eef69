import { screen, userEvent } from '@testing-library/react-native';

import { fakeApi } from '../../../test/fakeApi';
import { createProfile } from '../../../test/profileFactories';
import { renderProfileTab } from '../../../test/renderProfileTab';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { pressButton, pressControl } from '../../../test/userActions';
import { ProfileNavigator } from '../../navigation/ProfileNavigator';

describe('the client card', () => {
  it('shows the client number', async () => {
    await renderProfileTab();

    expect(screen.getByText('Client 004217')).toBeOnTheScreen();
  });

  it.each([
    ['Last signed in 6 Jan, 20:14', new Date(2027, 0, 6, 20, 14).toISOString()],
    ['Last signed in 6 Jan 2026, 20:14', new Date(2026, 0, 6, 20, 14).toISOString()],
    ['This is your first sign-in', null],
  ])('describes the previous sign-in as "%s"', async (expectedText, previousSignInAt) => {
    await renderProfileTab(createProfile({ previousSignInAt }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows a skeleton while it loads', async () => {
    fakeApi.stubPending('GET /me');

    renderWithProviders(<ProfileNavigator />);

    expect(await screen.findByRole('progressbar', { name: 'Loading your details' })).toBeOnTheScreen();
  });

  it('loads on Retry after a server error', async () => {
    fakeApi.stubError('GET /me');
    renderWithProviders(<ProfileNavigator />);
    await screen.findByRole('alert', { name: 'We couldn’t load your details' });
    fakeApi.stubResponse('GET /me', createProfile());

    await userEvent.press(screen.getByText('Retry'));

    expect(await screen.findByText('Eleanor Hartley')).toBeOnTheScreen();
  });

  it('loads when the connection returns', async () => {
    fakeApi.stubResponse('GET /me', createProfile());
    const { setOffline } = renderWithProviders(<ProfileNavigator />, { isOffline: true });
    await screen.findByText(/Your details will load/);

    await setOffline(false);

    expect(await screen.findByText('Eleanor Hartley')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  it.each(['Reporting currency, GBP', 'Change password', 'Change PIN', 'Recent activity'])(
    'disables "%s" and says why',
    async (label) => {
      const { setOffline } = await renderProfileTab();

      await setOffline(true);

      expect(screen.getByRole('button', { name: `${label}, Needs a connection` })).toBeDisabled();
    },
  );

  it.each(['Appearance, System', 'Legal notices', 'Sign out'])('keeps "%s" enabled', async (name) => {
    const { setOffline } = await renderProfileTab();

    await setOffline(true);

    expect(screen.getByRole('button', { name })).toBeEnabled();
  });
});

it('stores the chosen appearance', async () => {
  const { store } = await renderProfileTab();
  await pressButton('Appearance, System');

  await pressControl('Dark', 'radio');

  expect(store.getState().preferences.appearance).toBe('dark');
});

it('shows the app version', async () => {
  await renderProfileTab();

  expect(screen.getByText(/^Wrenfield version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
});

describe('sign-out', () => {
  it('keeps the session when it is cancelled', async () => {
    const { store } = await renderProfileTab();
    await pressButton('Sign out');

    await pressButton('Cancel');

    expect(store.getState().session.status).toBe('active');
  });

  it('ends the session when it is confirmed', async () => {
    fakeApi.stubResponse('POST /auth/sign-out');
    const { store } = await renderProfileTab();
    await pressButton('Sign out');
    await screen.findByRole('heading', { name: 'Sign out?' });

    await pressButton('Sign out');

    expect(store.getState().session.status).toBe('signed_out');
  });
});
