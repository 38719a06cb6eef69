import { screen } from '@testing-library/react-native';

import { fakeApi } from '../../../test/fakeApi';
import { createPosition, createPositionDetail } from '../../../test/portfolioFactories';
import {
  POSITION_ROUTE,
  renderPortfolioScreen,
  TRANSACTIONS_ROUTE,
} from '../../../test/renderPortfolioScreen';

it.each([
  ['value in the reporting currency', {}, '£9,995.37'],
  ['unrealised gain', {}, '+£2,125.00 (+27.00%) unrealised'],
  ['market value in its own currency', {}, '$12,700.00'],
  ['rate used', {}, '1 USD = 0.787037 GBP'],
  ['coupon', { couponRate: '4.1250' }, '4.125% a year'],
  ['maturity', { maturityDate: '2027-01-29' }, '29 Jan 2027'],
  ['accrued interest', { accruedInterestLocal: '1500.00' }, '$1,500.00'],
  ['date of a stale price', { position: createPosition({ isPriceStale: true }) }, /price is from 7 Jan 2027/],
])('shows the %s', async (_fact, overrides, expectedText) => {
  fakeApi.stubResponse(POSITION_ROUTE, createPositionDetail(overrides));

  renderPortfolioScreen('HoldingDetail');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('lists only this instrument’s transactions', async () => {
  renderPortfolioScreen('HoldingDetail');

  await screen.findByText('Buy 60');

  expect(fakeApi.getRequests(TRANSACTIONS_ROUTE)).toMatchObject([
    { params: { instrumentId: 'instrument-1' } },
  ]);
});

it('says when the holding has no transactions', async () => {
  fakeApi.stubResponse(TRANSACTIONS_ROUTE, { items: [], nextCursor: null });

  renderPortfolioScreen('HoldingDetail');

  expect(await screen.findByText('No transactions for this holding yet')).toBeOnTheScreen();
});

it('keeps the facts when the transactions fail to load', async () => {
  fakeApi.stubError(TRANSACTIONS_ROUTE);
  renderPortfolioScreen('HoldingDetail');

  await screen.findByText('We couldn’t load the transactions');

  expect(screen.getByText('US5949181045')).toBeOnTheScreen();
});

it('says when the position has been closed', async () => {
  fakeApi.stubError(POSITION_ROUTE, 404, { code: 'not_found' });

  renderPortfolioScreen('HoldingDetail');

  expect(await screen.findByRole('heading', { name: 'This is no longer available' })).toBeOnTheScreen();
});

it('offers no Retry for a closed position', async () => {
  fakeApi.stubError(POSITION_ROUTE, 404, { code: 'not_found' });

  renderPortfolioScreen('HoldingDetail');

  await screen.findByRole('heading', { name: 'This is no longer available' });
  expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
});
