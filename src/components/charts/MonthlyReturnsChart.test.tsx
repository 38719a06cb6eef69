import { screen } from '@testing-library/react-native';

import { CHART_WIDTH, layOutChart, tapChart } from '../../../test/chartGestures';
import { createMonthlyReturns } from '../../../test/dashboardFactories';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { MonthlyReturnsChart } from './MonthlyReturnsChart';

function renderChart(percents) {
  renderWithProviders(<MonthlyReturnsChart monthlyReturns={createMonthlyReturns(percents)} />);
  layOutChart(screen.getByRole('adjustable'));
}

it('reads out the latest month', () => {
  renderChart(['1.10', '-0.40', '2.31']);

  expect(screen.getByText('Jan 2027 +2.31%')).toBeOnTheScreen();
});

it('reads out the tapped month', () => {
  renderChart(['1.10', '-0.40', '2.31']);

  tapChart(CHART_WIDTH / 2);

  expect(screen.getByText('Dec 2026 −0.40%')).toBeOnTheScreen();
});

it('reads out n/a for a month without a return', () => {
  renderChart([null, '2.31']);

  tapChart(0);

  expect(screen.getByText('Dec 2026 n/a')).toBeOnTheScreen();
});

it('speaks the highest and the lowest month', () => {
  renderChart([null, '10.10', '0.40', '2.31']);

  expect(screen.getByRole('adjustable')).toHaveAccessibleName(
    'Monthly performance. Highest Nov 2026, +10.10%. Lowest Dec 2026, +0.40%',
  );
});

it.each([
  [1, 'Jan'],
  [3, 'NovDecJan'],
  [12, 'FMAMJJASONDJ'],
  [37, '20252026'],
])('labels the axis of %i months', (monthCount, expectedText) => {
  renderChart(Array(monthCount).fill('1.00'));

  expect(screen.getByRole('adjustable')).toHaveTextContent(expectedText);
});
