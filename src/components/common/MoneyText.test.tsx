import { screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import { renderWithProviders } from '../../../test/renderWithProviders';
import { LIGHT_COLORS } from '../../constants/colors';
import { TEXT_VARIANTS } from '../../constants/typography';
import { MoneyText } from './MoneyText';

beforeAll(() => Dimensions.set({ window: { width: 320, height: 640, scale: 2, fontScale: 1 } }));

it('mutes the decimals of a headline', () => {
  renderWithProviders(<MoneyText amount="4826514.37" currency="GBP" variant="headline" />);

  expect(screen.getByText('.37')).toHaveStyle({ color: LIGHT_COLORS.textMuted });
});

it('shrinks a headline that is wider than its card', () => {
  renderWithProviders(<MoneyText amount="148000000" currency="GBP" variant="headline" />);

  const { fontSize } = StyleSheet.flatten(screen.getByText('£148,000,000.00').props.style);
  expect(fontSize).toBeLessThan(TEXT_VARIANTS.headline.fontSize);
});

it('keeps large text from enlarging an amount that already fills its card', () => {
  renderWithProviders(<MoneyText amount="148000000" currency="GBP" variant="headline" />);

  expect(screen.getByText('£148,000,000.00')).toHaveProp('maxFontSizeMultiplier', 1);
});

it('masks the amount while amounts are hidden', () => {
  renderWithProviders(<MoneyText amount="1250" currency="GBP" />, { areAmountsHidden: true });

  expect(screen.getByLabelText('Amount hidden')).toHaveTextContent('£••••');
});

it('shows an always-visible amount while amounts are hidden', () => {
  renderWithProviders(<MoneyText amount="1250" currency="GBP" isAlwaysVisible />, { areAmountsHidden: true });

  expect(screen.getByText('£1,250.00')).toBeOnTheScreen();
});

it.each([
  ['5', '+£5.00', 'positive'],
  ['-5', '−£5.00', 'negative'],
  ['-0.004', '£0.00', 'textMuted'],
  [null, 'n/a', 'textMuted'],
])('shows a change of %s as %s in the %s color', (amount, expectedText, expectedColor) => {
  renderWithProviders(<MoneyText amount={amount} currency="GBP" isChange />);

  expect(screen.getByText(expectedText)).toHaveStyle({ color: LIGHT_COLORS[expectedColor] });
});
