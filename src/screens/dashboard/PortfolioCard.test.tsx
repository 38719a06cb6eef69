import { screen } from '@testing-library/react-native';

import { createPortfolioSummary } from '../../../test/dashboardFactories';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { PortfolioCard } from './PortfolioCard';

function renderCard(overrides = {}) {
  renderWithProviders(
    <PortfolioCard
      portfolio={createPortfolioSummary(overrides)}
      reportingCurrency="GBP"
      onPress={jest.fn()}
    />,
  );
}

it('shows the mandate and the base currency', () => {
  renderCard({ mandate: 'execution', baseCurrency: 'USD' });

  expect(screen.getByText('Execution only · USD')).toBeOnTheScreen();
});

it('shows the value in the reporting currency', () => {
  renderCard({ baseCurrency: 'USD', value: '621489.42' });

  expect(screen.getByText('£621,489.42')).toBeOnTheScreen();
});

it.each([
  ['-0.27', '−0.27% YTD'],
  [null, 'n/a YTD'],
])('shows a year-to-date return of %s as "%s"', (yearToDateReturnPercent, expectedText) => {
  renderCard({ yearToDateReturnPercent });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('marks a portfolio that includes a stale value', () => {
  renderCard({ staleValueCount: 1 });

  expect(screen.getByLabelText('Includes 1 stale value')).toBeOnTheScreen();
});
