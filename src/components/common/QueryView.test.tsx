import { fireEvent, screen } from '@testing-library/react-native';
import { Button, Text } from 'react-native';

import { fakeApi } from '../../../test/fakeApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { useGetProfileQuery } from '../../services/api/api.generated';
import { QueryView } from './QueryView';

const PROFILE = { fullName: 'Eleanor Hartley' };

function ProfileName() {
  const query = useGetProfileQuery();
  return (
    <QueryView query={query} skeleton={<Text>Loading</Text>}>
      {(profile) => <Button title={profile.fullName} onPress={query.refetch} />}
    </QueryView>
  );
}

const findContent = () => screen.findByRole('button', { name: /Eleanor Hartley/i });

async function renderFailedRefresh() {
  fakeApi.stubResponse('GET /me', PROFILE);
  renderWithProviders(<ProfileName />);
  const refreshButton = await findContent();
  fakeApi.stubError('GET /me');
  fireEvent.press(refreshButton);
  return screen.findByRole('alert');
}

it('shows the skeleton while the first request is pending', async () => {
  fakeApi.stubPending('GET /me');

  renderWithProviders(<ProfileName />);

  expect(await screen.findByText('Loading')).toBeOnTheScreen();
});

it('loads the data when Retry follows a server error', async () => {
  fakeApi.stubError('GET /me');
  renderWithProviders(<ProfileName />);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  fakeApi.stubResponse('GET /me', PROFILE);

  fireEvent.press(retryButton);

  expect(await findContent()).toBeOnTheScreen();
});

it('offers Retry after a timeout', async () => {
  fakeApi.stubTimeout('GET /me');

  renderWithProviders(<ProfileName />);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('asks for a connection when the request reaches no server', async () => {
  fakeApi.stubNetworkFailure('GET /me');

  renderWithProviders(<ProfileName />);

  expect(await screen.findByText('This needs a connection')).toBeOnTheScreen();
});

it('loads without a tap on reconnection', async () => {
  fakeApi.stubNetworkFailure('GET /me');
  const { setOffline } = renderWithProviders(<ProfileName />);
  await screen.findByText('This needs a connection');
  fakeApi.stubResponse('GET /me', PROFILE);

  await setOffline(false);

  expect(await findContent()).toBeOnTheScreen();
});

it('says that a refresh failed', async () => {
  const notice = await renderFailedRefresh();

  expect(notice).toHaveTextContent(/We couldn’t refresh this/);
});

it('keeps the data when a refresh fails', async () => {
  await renderFailedRefresh();

  expect(await findContent()).toBeOnTheScreen();
});
