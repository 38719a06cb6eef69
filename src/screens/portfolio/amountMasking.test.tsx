import { screen } from '@testing-library/react-native';

import { createMaturityList } from '../../../test/dashboardFactories';
import { fakeApi } from '../../../test/fakeApi';
import {
  createCashHolding,
  createPosition,
  createPositionDetail,
  createPositionList,
  createTransaction,
} from '../../../test/portfolioFactories';
import {
  POSITION_ROUTE,
  POSITIONS_ROUTE,
  pressControl,
  renderPortfolioScreen,
  TRANSACTIONS_ROUTE,
} from '../../../test/renderPortfolioScreen';

/** Matches an amount after its symbol, and any number of at least 1,000. */
const FIGURE_PATTERN = /[£$€]\d|\d,\d{3}/;

function renderMaskedScreen(routeName) {
  renderPortfolioScreen(routeName, { areAmountsHidden: true });
}

function countExposedFigures() {
  return screen.queryAllByText(FIGURE_PATTERN).length + screen.queryAllByLabelText(FIGURE_PATTERN).length;
}

beforeEach(() => {
  const position = createPosition({ quantity: '1200' });
  const cashAccounts = [createCashHolding({ currency: 'USD' })];
  const transactions = [
    createTransaction({ quantity: '1200', description: 'Bought 1,200 at €46.76' }),
    createTransaction({ id: 'fx-1', type: 'fx', instrumentName: null, description: 'Sold USD 61,000.00' }),
  ];
  fakeApi.stubResponse(POSITIONS_ROUTE, createPositionList({ items: [position], cashAccounts }));
  fakeApi.stubResponse(POSITION_ROUTE, createPositionDetail({ position }));
  fakeApi.stubResponse(TRANSACTIONS_ROUTE, { items: transactions, nextCursor: null });
  fakeApi.stubResponse('GET /portfolios/portfolio-1/maturities', createMaturityList());
});

it.each([
  ['Holdings', 'Microsoft'],
  ['Maturities', 'Due soon'],
  ['Transactions', 'Sold USD ••••'],
])('exposes no figure in %s', async (segmentName, segmentText) => {
  renderMaskedScreen('PortfolioDetail');

  await pressControl('tab', segmentName);

  await screen.findByText(segmentText);
  expect(countExposedFigures()).toBe(0);
});

it('exposes no figure of a holding', async () => {
  renderMaskedScreen('HoldingDetail');

  await screen.findByText('Buy ••••');

  expect(countExposedFigures()).toBe(0);
});

it('exposes no figure in a transaction’s details', async () => {
  renderMaskedScreen('HoldingDetail');

  await pressControl('button', /Buy/);

  await screen.findByText('Description');
  expect(countExposedFigures()).toBe(0);
});
