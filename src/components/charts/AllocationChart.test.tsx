import { fireEvent, screen } from '@testing-library/react-native';

import { tapDonut } from '../../../test/chartGestures';
import { createAllocation } from '../../../test/dashboardFactories';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { AllocationChart } from './AllocationChart';

function renderChart(allocation = createAllocation(), options = {}) {
  renderWithProviders(<AllocationChart allocation={allocation} currency="GBP" />, options);
}

describe('the donut', () => {
  it('speaks each percentage', () => {
    renderChart();

    expect(screen.getByRole('img')).toHaveAccessibleName(
      'Asset allocation. Equity 60.0%, Fixed income 30.0%, Cash 10.0%',
    );
  });

  it('shows the largest class in its center', () => {
    renderChart();

    expect(screen.getByRole('img')).toHaveTextContent('Equity£60k');
  });

  it('shows the class of a pressed legend row in its center', () => {
    renderChart();

    fireEvent.press(screen.getByRole('radio', { name: 'Cash, 10.0%, £10,000.00' }));

    expect(screen.getByRole('img')).toHaveTextContent('Cash£10k');
  });

  // The donut is 132 points wide. Clockwise from the top, its slices end at 216°, 324° and 360°.
  it.each([
    ['Equity', 70, 130],
    ['Fixed income', 10, 70],
    ['Cash', 60, 10],
  ])('selects %s on a tap at x=%i, y=%i', (expectedLabel, x, y) => {
    renderChart();

    tapDonut(x, y);

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(expectedLabel, { exact: false });
  });

  it('keeps its selection on a tap in the center', () => {
    renderChart();

    tapDonut(60, 66);

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Equity/);
  });

  it('masks its center while amounts are hidden', () => {
    renderChart(createAllocation(), { areAmountsHidden: true });

    expect(screen.getByRole('img')).toHaveTextContent('Equity£••••');
  });

  it('speaks percentages and no amounts while amounts are hidden', () => {
    renderChart(createAllocation(), { areAmountsHidden: true });

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Equity, 60.0%, amount hidden');
  });
});

describe('the bars', () => {
  it('replace the donut when a class is negative', () => {
    renderChart([
      { assetClass: 'equity', value: '120000.00', percent: '120.0' },
      { assetClass: 'cash', value: '-20000.00', percent: '-20.0' },
    ]);

    expect(screen.getByRole('img')).toHaveTextContent('Equity£120k120.0%Cash−£20k−20.0%');
  });

  it('have no percentages when the total is zero or less', () => {
    renderChart([
      { assetClass: 'equity', value: '10000.00', percent: null },
      { assetClass: 'cash', value: '-20000.00', percent: null },
    ]);

    expect(screen.getByRole('img')).toHaveTextContent('Equity£10kCash−£20k');
  });

  it('show n/a for a class without a value', () => {
    renderChart([{ assetClass: 'equity', value: null, percent: null }]);

    expect(screen.getByRole('img')).toHaveTextContent('Equityn/a');
  });
});
