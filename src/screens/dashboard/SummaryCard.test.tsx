import { screen } from '@testing-library/react-native';

import { createDashboard } from '../../../test/dashboardFactories';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { SummaryCard } from './SummaryCard';

function renderCard(overrides = {}) {
  renderWithProviders(<SummaryCard dashboard={createDashboard(overrides)} onOpenPerformance={jest.fn()} />);
}

it('shows the total in the reporting currency', () => {
  renderCard({ totalValue: '4826514.37', reportingCurrency: 'EUR' });

  expect(screen.getByTestId('total-wealth')).toHaveTextContent('€4,826,514.37');
});

it('shows every digit of a total that a double cannot hold', () => {
  renderCard({ totalValue: '9007199254740993.01' });

  expect(screen.getByTestId('total-wealth')).toHaveTextContent('£9,007,199,254,740,993.01');
});

it('shows the time of the figures', () => {
  renderCard();

  expect(screen.getByText('As of 7 Jan 2027, 18:00')).toBeOnTheScreen();
});

it('says that no valuation has arrived when there is no such time', () => {
  renderCard({ asOf: null, sparkline: [] });

  expect(screen.getByText('Awaiting your first valuation')).toBeOnTheScreen();
});

it.each([
  ['Day', '−0.21%−£210'],
  ['Month to date', '+0.90%+£892'],
  ['Year to date', '+1.42%+£1,400'],
])('shows the return and change of "%s"', (label, expectedFigures) => {
  renderCard();

  expect(screen.getByRole('group', { name: new RegExp(`^${label}`) })).toHaveTextContent(
    label + expectedFigures,
  );
});

it('shows n/a for a period without a start value', () => {
  const yearToDate = { valueChange: null, returnPercent: null };

  renderCard({ performance: { ...createDashboard().performance, yearToDate } });

  expect(screen.getByRole('group', { name: /^Year to date/ })).toHaveTextContent('Year to daten/a');
});

it('marks a total that includes stale values', () => {
  renderCard({ staleValueCount: 2 });

  expect(screen.getByText('2 stale values')).toBeOnTheScreen();
});

it('leaves a total of fresh values unmarked', () => {
  renderCard({ staleValueCount: 0 });

  expect(screen.queryByText(/stale/)).toBeNull();
});
