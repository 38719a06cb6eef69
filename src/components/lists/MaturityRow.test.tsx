import { screen } from '@testing-library/react-native';

import { createMaturity } from '../../../test/dashboardFactories';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { MaturityRow } from './MaturityRow';

function renderRow(overrides = {}, options = {}) {
  renderWithProviders(
    <MaturityRow maturity={createMaturity(overrides)} reportingCurrency="GBP" onPress={jest.fn()} />,
    options,
  );
}

it('marks a maturity that is due soon', () => {
  renderRow({ isDueSoon: true });

  expect(screen.getByText('Due soon')).toBeOnTheScreen();
});

it('leaves a later maturity unmarked', () => {
  renderRow({ isDueSoon: false });

  expect(screen.queryByText('Due soon')).toBeNull();
});

it('shows a foreign amount in both currencies', () => {
  renderRow({ currency: 'USD', amountLocal: '250000.00', amount: '196759.26' });

  expect(screen.getByRole('button')).toHaveTextContent(/\$250,000.00£196,759.26/);
});

it('speaks the full date, and no amount while amounts are hidden', () => {
  renderRow({}, { areAmountsHidden: true });

  expect(screen.getByRole('button')).toHaveAccessibleName(
    'UK Treasury 4.125% 2027, amount hidden, matures 29 Jan 2027, due soon',
  );
});
