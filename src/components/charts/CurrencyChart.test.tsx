import { screen } from '@testing-library/react-native';

import { createDashboard } from '../../../test/dashboardFactories';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { CurrencyChart } from './CurrencyChart';

function renderChart(options = {}) {
  renderWithProviders(
    <CurrencyChart holdings={createDashboard().currencyHoldings} reportingCurrency="GBP" />,
    options,
  );
}

it('shows each currency’s value in the reporting currency, and its percentage', () => {
  renderChart();

  expect(screen.getByRole('img')).toHaveTextContent('GBP£75k75.0%USD£25k25.0%');
});

it('speaks a summary', () => {
  renderChart();

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Currency holdings. GBP, 75.0%, £75,000.00. USD, 25.0%, £25,000.00',
  );
});

it('shows only percentages while amounts are hidden', () => {
  renderChart({ areAmountsHidden: true });

  expect(screen.getByRole('img')).toHaveTextContent('GBP£••••75.0%USD£••••25.0%');
});

it('speaks no amount while amounts are hidden', () => {
  renderChart({ areAmountsHidden: true });

  expect(screen.getByRole('img')).not.toHaveAccessibleName(/£/);
});
