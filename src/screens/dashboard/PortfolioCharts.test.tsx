import { fireEvent, screen } from '@testing-library/react-native';

import { adjustChart } from '../../../test/chartGestures';
import { createValuationHistory } from '../../../test/dashboardFactories';
import { fakeApi } from '../../../test/fakeApi';
import { createPositionList } from '../../../test/portfolioFactories';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { PortfolioCharts } from './PortfolioCharts';

const POSITIONS_ROUTE = 'GET /portfolios/portfolio-1/positions';

beforeEach(() => {
  fakeApi.stubResponse('GET /portfolios/portfolio-1/snapshots', ({ params }) =>
    createValuationHistory({ period: params.period }),
  );
});

async function renderCharts(options = {}) {
  fakeApi.stubResponse(POSITIONS_ROUTE, createPositionList());
  renderWithProviders(<PortfolioCharts portfolioId="portfolio-1" />, options);
  await screen.findByRole('img', { name: /^Asset allocation/ });
}

it('shows the latest value and the return over one year', async () => {
  await renderCharts();

  expect(screen.root).toHaveTextContent(/3 Jan 2027£108,000.001Y return\+3.00%/);
});

it('shows the date and value of the selected point', async () => {
  await renderCharts();

  adjustChart(screen.getByRole('adjustable', { name: /^Value over time/ }), 'decrement');

  expect(screen.root).toHaveTextContent(/2 Jan 2027£102,000.00/);
});

it.each(['Monthly performance', 'What changed'])('includes %s', async (name) => {
  await renderCharts();

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

it.each(['1M', '3M', '6M', 'YTD', '3Y', 'Max'])('loads the period %s', async (name) => {
  await renderCharts();

  fireEvent.press(screen.getByRole('radio', { name }));

  expect(await screen.findByText(`${name} return`)).toBeOnTheScreen();
});

it('shows no amount while amounts are hidden', async () => {
  await renderCharts({ areAmountsHidden: true });

  expect(screen.queryByText(/£\d/)).toBeNull();
});

it('loads the allocation on Retry after its request fails', async () => {
  fakeApi.stubError(POSITIONS_ROUTE);
  renderWithProviders(<PortfolioCharts portfolioId="portfolio-1" />);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  fakeApi.stubResponse(POSITIONS_ROUTE, createPositionList());

  fireEvent.press(retryButton);

  expect(await screen.findByRole('img', { name: /^Asset allocation/ })).toBeOnTheScreen();
});
