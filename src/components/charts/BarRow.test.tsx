import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { renderWithProviders } from '../../../test/renderWithProviders';
import { BarRow } from './BarRow';

function renderRow(fontScale, amount = '75000.00') {
  Dimensions.set({ window: { width: 320, height: 640, scale: 2, fontScale } });
  renderWithProviders(
    <BarRow label="GBP" amount={amount} allAmounts={[amount, '25000.00']} currency="GBP" percent="75.0" />,
  );
}

it('draws the track between the texts at the default font scale', () => {
  renderRow(1);

  expect(screen.getByTestId('bar-track')).toHaveStyle({ flex: 1 });
});

it('gives the track the full width at 200% text', () => {
  renderRow(2);

  expect(screen.getByTestId('bar-track')).toHaveStyle({ width: '100%' });
});

it('draws no bar for a missing amount', () => {
  renderRow(1, null);

  expect(screen.getByTestId('bar-track')).toBeEmptyElement();
});
