import { createTestStore } from '../../test/createTestStore';
import { fakeApi } from '../../test/fakeApi';
import { api } from '../services/api/api.generated';
import { sessionExpired } from './sessionSlice';

const { getDashboard, updateSettings } = api.endpoints;

let store;
let subscription;

function getDashboardData() {
  return getDashboard.select()(store.getState()).data;
}

async function changeCurrencyToEuro() {
  fakeApi.stubResponse('PUT /me/settings', {});
  fakeApi.stubResponse('GET /dashboard', { reportingCurrency: 'EUR' });
  await store.dispatch(updateSettings.initiate({ reportingCurrency: 'EUR' }));
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  store = createTestStore();
  fakeApi.stubResponse('GET /dashboard', { reportingCurrency: 'GBP' });
  subscription = store.dispatch(getDashboard.initiate());
  await subscription;
});

it('refetches a query in use when the reporting currency changes', async () => {
  await changeCurrencyToEuro();

  expect(getDashboardData()).toEqual({ reportingCurrency: 'EUR' });
});

it('drops an unused query when the reporting currency changes', async () => {
  subscription.unsubscribe();

  await changeCurrencyToEuro();

  expect(getDashboardData()).toBeUndefined();
});

it('drops every query when the session expires', () => {
  store.dispatch(sessionExpired());

  expect(getDashboardData()).toBeUndefined();
});
