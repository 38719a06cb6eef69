import NetInfo from '@react-native-community/netinfo';

import { createTestStore, TEST_API_URL } from '../../test/createTestStore';
import { fakeApi } from '../../test/fakeApi';
import { initializeConnection, startConnectionMonitor } from './connectionMonitor';
import { selectIsOffline } from './selectors';

const CONNECTED = { isConnected: true, isInternetReachable: true };
const DISCONNECTED = { isConnected: false, isInternetReachable: false };

let store;
let stopMonitor;

async function emitNetworkState(state) {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  listener(state);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  store = createTestStore();
  stopMonitor = startConnectionMonitor(store);
});

afterEach(() => stopMonitor());

it('points the reachability probe at the API', async () => {
  await store.dispatch(initializeConnection());

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: `${TEST_API_URL}/health`, useNativeReachability: false }),
  );
});

it.each([
  [{ isConnected: null, isInternetReachable: null }, false],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: false, isInternetReachable: null }, true],
])('reads %j as isOffline=%s', async (state, expected) => {
  await emitNetworkState(state);

  expect(selectIsOffline(store.getState())).toBe(expected);
});

it('stays offline on a network that does not reach the API', async () => {
  await emitNetworkState(DISCONNECTED);
  fakeApi.setReachable(false);

  await emitNetworkState(CONNECTED);

  expect(selectIsOffline(store.getState())).toBe(true);
});

it('goes online when the API answers, even with an error', async () => {
  await emitNetworkState(DISCONNECTED);
  fakeApi.stubError('HEAD /health', 503);

  await emitNetworkState(CONNECTED);

  expect(selectIsOffline(store.getState())).toBe(false);
});
