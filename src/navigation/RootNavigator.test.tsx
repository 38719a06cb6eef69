import { act, render, screen } from '@testing-library/react-native';

import { createTestStore } from '../../test/createTestStore';
import { createDashboard } from '../../test/dashboardFactories';
import { createFakeAdapters } from '../../test/fakeAdapters';
import { fakeApi } from '../../test/fakeApi';
import { AppProviders } from '../contexts/AppProviders';
import { idleTimeoutElapsed } from '../store/sessionSlice';
import { RootNavigator } from './RootNavigator';

let store;

beforeEach(async () => {
  fakeApi.stubResponse('GET /dashboard', createDashboard());
  fakeApi.stubResponse('GET /documents', { items: [] });
  store = createTestStore();
  render(
    <AppProviders store={store} adapters={createFakeAdapters()}>
      <RootNavigator />
    </AppProviders>,
  );
  await screen.findAllByText(/£/);
});

it('hides every amount on the Dashboard behind PIN entry', async () => {
  await act(async () => void store.dispatch(idleTimeoutElapsed()));

  expect(screen.queryAllByText(/£/)).toHaveLength(0);
});

it('caches the documents list before its tab has been opened', () => {
  expect(store.getState().offlineCache.documents?.data).toEqual({ items: [] });
});
