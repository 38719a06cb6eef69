import { fireEvent, screen } from '@testing-library/react-native';

import { DashboardNavigator } from '../src/navigation/DashboardNavigator';
import { createDashboard } from './dashboardFactories';
import { fakeApi } from './fakeApi';
import { createPositionDetail, createPositionList, createTransaction } from './portfolioFactories';
import { renderWithProviders } from './renderWithProviders';

export const POSITIONS_ROUTE = 'GET /portfolios/portfolio-1/positions';
export const POSITION_ROUTE = 'GET /portfolios/portfolio-1/positions/{instrumentId}';
export const TRANSACTIONS_ROUTE = 'GET /portfolios/portfolio-1/transactions';

beforeEach(() => {
  fakeApi.stubResponse('GET /dashboard', createDashboard());
  fakeApi.stubResponse(POSITIONS_ROUTE, createPositionList());
  fakeApi.stubResponse(POSITION_ROUTE, createPositionDetail());
  fakeApi.stubResponse(TRANSACTIONS_ROUTE, { items: [createTransaction()], nextCursor: null });
});

export function renderPortfolioScreen(routeName, options = {}) {
  const params = { portfolioId: 'portfolio-1', instrumentId: 'instrument-1' };
  return renderWithProviders(<DashboardNavigator />, {
    ...options,
    initialState: { routes: [{ name: routeName, params }] },
  });
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export async function enterSearch(label, text) {
  await pressControl('button', label);
  fireEvent.changeText(screen.getByLabelText(label), text);
}
