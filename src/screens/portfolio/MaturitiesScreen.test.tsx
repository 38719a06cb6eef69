import { screen } from '@testing-library/react-native';

import { createMaturityList } from '../../../test/dashboardFactories';
import { fakeApi } from '../../../test/fakeApi';
import { pressControl, renderPortfolioScreen } from '../../../test/renderPortfolioScreen';

beforeEach(() => fakeApi.stubResponse('GET /maturities', createMaturityList()));

it.each([
  ['total of a year', '£250k'],
  ['badge of a maturity within 30 days', 'Due soon'],
  ['portfolio of a maturity', 'In 21 days · Global Growth'],
])('shows the %s', async (_fact, expectedText) => {
  renderPortfolioScreen('Maturities');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('opens the holding of a maturity', async () => {
  renderPortfolioScreen('Maturities');

  await pressControl('button', /UK Treasury/);

  expect(await screen.findByText('Market value')).toBeOnTheScreen();
});

it('says when nothing is due to mature', async () => {
  fakeApi.stubResponse('GET /maturities', createMaturityList({ items: [], ladder: [] }));

  renderPortfolioScreen('Maturities');

  expect(await screen.findByText('No upcoming maturities')).toBeOnTheScreen();
});

it('omits the portfolio’s name within that portfolio', async () => {
  fakeApi.stubResponse('GET /portfolios/portfolio-1/maturities', createMaturityList());
  renderPortfolioScreen('PortfolioDetail');

  await pressControl('tab', 'Maturities');

  expect(await screen.findByText('In 21 days')).toBeOnTheScreen();
});
