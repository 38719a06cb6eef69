import { screen } from '@testing-library/react-native';

import { createValuePoints } from '../../../test/dashboardFactories';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { Sparkline, SPARKLINE_HEIGHT } from './Sparkline';

function renderSparkline(values, options = {}) {
  renderWithProviders(<Sparkline points={createValuePoints(values)} currency="GBP" />, options);
}

it('speaks the first, last, lowest and highest values', () => {
  renderSparkline(['100.00', '90.00', '130.00', '120.00']);

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Value trend. From £100.00 on 1 Jan 2027 to £120.00 on 4 Jan 2027. ' +
      'Lowest £90.00 on 2 Jan 2027. Highest £130.00 on 3 Jan 2027',
  );
});

it('speaks no amount while amounts are hidden', () => {
  renderSparkline(['100.00', '120.00'], { areAmountsHidden: true });

  expect(screen.getByRole('img')).not.toHaveAccessibleName(/£/);
});

it('draws a dot for a single point', () => {
  renderSparkline(['100.00']);

  expect(screen.getByTestId('last-point-dot')).toHaveProp('cy', SPARKLINE_HEIGHT / 2);
});
