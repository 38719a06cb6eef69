import { screen } from '@testing-library/react-native';

import {
  createDashboard,
  createMaturityList,
  createPortfolioSummary,
} from '../../../test/dashboardFactories';
import { fakeApi } from '../../../test/fakeApi';
import { createPositionList } from '../../../test/portfolioFactories';
import { pullToRefresh } from '../../../test/pullToRefresh';
import {
  POSITION_ROUTE,
  POSITIONS_ROUTE,
  pressControl,
  renderPortfolioScreen,
} from '../../../test/renderPortfolioScreen';

it.each([
  ['Holdings', 'Microsoft'],
  ['Maturities', 'Maturing by year'],
  ['Transactions', 'ASML Holding'],
])('updates the portfolio’s value on a refresh of %s', async (segmentName, segmentText) => {
  fakeApi.stubResponse('GET /portfolios/portfolio-1/maturities', createMaturityList());
  renderPortfolioScreen('PortfolioDetail');
  await pressControl('tab', segmentName);
  await screen.findByText(segmentText);
  const portfolio = createPortfolioSummary({ value: '123456.78' });
  fakeApi.stubResponse(POSITIONS_ROUTE, createPositionList({ portfolio }));

  await pullToRefresh();

  expect(await screen.findByText('£123,456.78')).toBeOnTheScreen();
});

it('updates the Dashboard’s total on a return from a portfolio', async () => {
  renderPortfolioScreen('Dashboard');
  await pressControl('button', /Global Growth/);
  await screen.findByText('Microsoft');
  fakeApi.stubResponse('GET /dashboard', createDashboard({ totalValue: '123456.78' }));

  await pressControl('button', 'Back');

  expect(await screen.findByText('£123,456.78')).toBeOnTheScreen();
});

it('removes the figures of a holding that a refresh finds closed', async () => {
  renderPortfolioScreen('HoldingDetail');
  await screen.findByText('£9,995.37');
  fakeApi.stubError(POSITION_ROUTE, 404, { code: 'not_found' });

  await pullToRefresh();

  await screen.findByRole('heading', { name: 'This is no longer available' });
  expect(screen.queryByText('£9,995.37')).not.toBeOnTheScreen();
});

it('drops a closed holding from the list on a return from it', async () => {
  renderPortfolioScreen('PortfolioDetail');
  await pressControl('button', /Microsoft/);
  await screen.findByText('Market value');
  fakeApi.stubResponse(POSITIONS_ROUTE, createPositionList({ items: [], cashAccounts: [] }));

  await pressControl('button', 'Back');

  expect(await screen.findByText('No holdings yet')).toBeOnTheScreen();
});
