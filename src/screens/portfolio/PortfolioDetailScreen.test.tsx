import { screen } from '@testing-library/react-native';

import { fakeApi } from '../../../test/fakeApi';
import { createPosition, createPositionList } from '../../../test/portfolioFactories';
import {
  enterSearch,
  POSITIONS_ROUTE,
  pressControl,
  renderPortfolioScreen,
} from '../../../test/renderPortfolioScreen';

function renderHoldings(overrides = {}, options = {}) {
  fakeApi.stubResponse(POSITIONS_ROUTE, createPositionList(overrides));
  renderPortfolioScreen('PortfolioDetail', options);
}

it('shows the portfolio’s value while its holdings load', async () => {
  fakeApi.stubPending(POSITIONS_ROUTE);

  renderPortfolioScreen('PortfolioDetail');

  expect(await screen.findByText('£100,000.00')).toBeOnTheScreen();
});

it('names each figure of a holding for a screen reader', async () => {
  renderHoldings();

  expect(await screen.findByRole('button', { name: /Microsoft/ })).toHaveAccessibleName(
    'Microsoft, value £9,995.37, 25 × $508.00, weight 10.0%, unrealised profit or loss £2,125.00',
  );
});

it.each([
  [{ quantity: '2000', price: '450', priceUnit: 'pence' }, '2,000 × 450p · 10.0%'],
  [{ quantity: '200000', price: '97.25', priceUnit: 'percent' }, '200,000 × 97.25% · 10.0%'],
  [{ isPriceStale: true }, 'Stale price'],
  [{ isRateStale: true }, 'Stale rate'],
  [{ value: null }, 'n/a'],
])('shows a position with %j as "%s"', async (overrides, expectedText) => {
  renderHoldings({ items: [createPosition(overrides)] });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('shows the subtotal of an asset class', async () => {
  renderHoldings();

  expect(await screen.findByText('£60,000.00')).toBeOnTheScreen();
});

it('lists holdings without their classes when grouping is off', async () => {
  renderHoldings();
  await screen.findByText('Equity · 60.0%');

  await pressControl('checkbox', 'By asset class');

  expect(screen.queryByText('Equity · 60.0%')).not.toBeOnTheScreen();
});

it('hides subtotals that include holdings outside the search', async () => {
  renderHoldings();
  await screen.findByText('£60,000.00');

  await enterSearch('Search holdings', 'micro');

  expect(screen.queryByText('£60,000.00')).not.toBeOnTheScreen();
});

it('says when no holding matches', async () => {
  renderHoldings();

  await enterSearch('Search holdings', 'tesla');

  expect(await screen.findByText('No matching holdings')).toBeOnTheScreen();
});

it('keeps the order after a visit to another segment', async () => {
  renderHoldings();
  await pressControl('button', 'Sort by, Largest first');
  await pressControl('radio', 'A to Z');
  await pressControl('tab', 'Transactions');

  await pressControl('tab', 'Holdings');

  expect(await screen.findByRole('button', { name: 'Sort by, A to Z' })).toBeOnTheScreen();
});

it('shows the cash of a portfolio without positions', async () => {
  renderHoldings({ items: [] });

  expect(await screen.findByText('GBP cash account')).toBeOnTheScreen();
});

it('says when a portfolio holds nothing', async () => {
  renderHoldings({ items: [], cashAccounts: [] });

  expect(await screen.findByText('No holdings yet')).toBeOnTheScreen();
});

it('masks quantity and price while amounts are hidden', async () => {
  renderHoldings({}, { areAmountsHidden: true });

  expect(await screen.findByText('•••• × •••• · 10.0%')).toBeOnTheScreen();
});

it('renders only the rows near the viewport of 2,000 holdings', async () => {
  renderHoldings({
    items: Array.from({ length: 2000 }, (_, index) => createPosition({ name: `Share ${index}` })),
  });

  const rows = await screen.findAllByText(/^Share /);

  expect(rows.length).toBeLessThan(50);
});

it('opens a holding', async () => {
  renderHoldings();

  await pressControl('button', /Microsoft/);

  expect(await screen.findByText('US5949181045')).toBeOnTheScreen();
});

it('loads the holdings on Retry after a server error', async () => {
  fakeApi.stubError(POSITIONS_ROUTE);
  renderPortfolioScreen('PortfolioDetail');
  await screen.findByText('We couldn’t load your holdings');
  fakeApi.stubResponse(POSITIONS_ROUTE, createPositionList());

  await pressControl('button', 'Retry');

  expect(await screen.findByText('Microsoft')).toBeOnTheScreen();
});

it('says that it needs a connection while offline', async () => {
  renderHoldings({}, { isOffline: true });

  expect(await screen.findByText('This needs a connection')).toBeOnTheScreen();
});
