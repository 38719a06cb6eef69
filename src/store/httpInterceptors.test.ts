import { createTestStore } from '../../test/createTestStore';
import { fakeApi } from '../../test/fakeApi';
import { createNewSession, createSessionStatus } from '../../test/sessionFactories';
import { api } from '../services/api/api.generated';
import { selectAuthStep, selectIsOffline } from './selectors';
import { idleTimeoutElapsed, sessionStarted } from './sessionSlice';

const DASHBOARD = 'GET /dashboard';

function fetchDashboard(store) {
  return store.dispatch(api.endpoints.getDashboard.initiate(undefined, { forceRefetch: true }));
}

async function createStoreWithCache() {
  const store = createTestStore();
  fakeApi.stubResponse(DASHBOARD, { totalValue: '100.00' });
  await fetchDashboard(store);
  return store;
}

it.each([
  [401, 'pin_required', 'pinEntry'],
  [401, 'password_change_required', 'passwordChange'],
  [401, 'unauthenticated', 'signIn'],
  [423, 'account_locked', 'signIn'],
  [429, 'rate_limited', null],
  [500, 'internal_error', null],
])('leads from %i %s to the step %s', async (status, code, expectedStep) => {
  const store = createTestStore();
  fakeApi.stubError(DASHBOARD, status, { code });

  await fetchDashboard(store);

  expect(selectAuthStep(store.getState())).toBe(expectedStep);
});

it.each([
  ['a lockout', 423, 'account_locked'],
  ['a suspension', 423, 'account_suspended'],
  ['a revocation', 401, 'unauthenticated'],
])('wipes the cache after %s', async (_cause, status, code) => {
  const store = await createStoreWithCache();
  fakeApi.stubError(DASHBOARD, status, { code });

  await fetchDashboard(store);

  expect(store.getState().offlineCache.dashboard).toBeNull();
});

it('keeps the cache when a 401 follows the absolute timeout', async () => {
  const store = await createStoreWithCache();
  fakeApi.stubError(DASHBOARD, 401, { code: 'unauthenticated' });
  jest.setSystemTime(store.getState().session.expiresAt);

  await fetchDashboard(store);

  expect(store.getState().offlineCache.dashboard?.data).toEqual({ totalValue: '100.00' });
});

it.each([
  ['password_change_required', 'password', 'credential_changed'],
  ['pin_change_required', 'pin', 'credential_changed'],
  ['active', 'password', null],
])(
  'in the state %s, answers a demand for the current %s with the notice %s',
  async (sessionState, kind, expectedNotice) => {
    const store = createTestStore();
    store.dispatch(
      sessionStarted({ ...createNewSession(sessionState), externalId: 'ehartley', signedInAt: Date.now() }),
    );
    fakeApi.stubResponse('POST /auth/sign-out');
    fakeApi.stubError('POST /auth/change-credential', 422, {
      code: 'validation_failed',
      fieldErrors: [{ field: 'currentCredential', code: 'required' }],
    });

    await store.dispatch(api.endpoints.changeCredential.initiate({ kind, newCredential: '583920' }));

    expect(store.getState().session.notice).toBe(expectedNotice);
  },
);

it('does not count a timeout as offline', async () => {
  const store = createTestStore();
  fakeApi.stubTimeout(DASHBOARD);

  await fetchDashboard(store);

  expect(selectIsOffline(store.getState())).toBe(false);
});

it('sends no request while the session is idle', async () => {
  const store = createTestStore();
  store.dispatch(idleTimeoutElapsed());

  await fetchDashboard(store);

  expect(fakeApi.getRequests(DASHBOARD)).toEqual([]);
});

it('discards a response that arrives after another client has signed in', async () => {
  const store = createTestStore();
  fakeApi.stubResponse(DASHBOARD, () => {
    const session = createNewSession('active', { token: 'token-2', userId: 'user-2' });
    store.dispatch(sessionStarted({ ...session, externalId: 'rmehta', signedInAt: Date.now() }));
    return { totalValue: '100.00' };
  });

  await fetchDashboard(store);

  expect(JSON.stringify(store.getState())).not.toContain('100.00');
});

it('stays locked when the response to a PIN arrives after another idle timeout', async () => {
  const store = createTestStore();
  store.dispatch(idleTimeoutElapsed());
  fakeApi.stubResponse('POST /auth/pin', () => {
    jest.setSystemTime(Date.now() + store.getState().session.idleTimeoutMs);
    return createSessionStatus('active');
  });

  await store.dispatch(api.endpoints.submitPin.initiate({ pin: '240719' }));

  expect(selectAuthStep(store.getState())).toBe('pinEntry');
});
