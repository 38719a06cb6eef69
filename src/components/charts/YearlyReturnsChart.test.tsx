import { screen, within } from '@testing-library/react-native';

import { adjustChart } from '../../../test/chartGestures';
import { createMonthlyReturns } from '../../../test/dashboardFactories';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { YearlyReturnsChart } from './YearlyReturnsChart';

const YEAR_COUNT = 25;

function renderChart() {
  renderWithProviders(
    <YearlyReturnsChart
      yearlyReturns={Array.from({ length: YEAR_COUNT }, (_, index) => ({
        year: 2003 + index,
        returnPercent: '6.17',
      }))}
      monthlyReturns={createMonthlyReturns(Array((YEAR_COUNT - 1) * 12 + 1).fill('0.50'))}
    />,
  );
}

it('draws a bar for each year', () => {
  renderChart();

  const yearlyChart = screen.getByRole('adjustable', { name: /^Yearly/ });
  expect(within(yearlyChart).getAllByTestId('return-bar')).toHaveLength(YEAR_COUNT);
});

it('draws the latest 12 months at first', () => {
  renderChart();

  expect(screen.getByRole('adjustable', { name: /^Monthly/ })).toHaveTextContent('FMAMJJASONDJ');
});

it('draws the months of the selected year', () => {
  renderChart();

  adjustChart(screen.getByRole('adjustable', { name: /^Yearly/ }), 'decrement');

  expect(screen.getByRole('adjustable', { name: /^Monthly/ })).toHaveAccessibilityValue({
    max: 11,
    text: 'Dec 2026, +0.50%',
  });
});
