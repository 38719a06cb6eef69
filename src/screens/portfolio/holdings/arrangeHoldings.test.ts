import { createAllocation } from '../../../../test/dashboardFactories';
import { createCashHolding, createPosition, createPositionList } from '../../../../test/portfolioFactories';
import { filterHoldings, groupHoldings, sortHoldings } from './arrangeHoldings';

const POSITIONS = createPositionList({
  items: [
    createPosition({
      name: 'Nestlé',
      isin: 'CH0038863350',
      currency: 'CHF',
      value: '10000',
      unrealisedGain: '-50',
    }),
    createPosition({ name: 'iShares', value: '900', unrealisedGain: '20' }),
    createPosition({ name: 'Adyen', value: null, unrealisedGain: null }),
  ],
  cashAccounts: [createCashHolding({ value: '5000' })],
});

function getNames(holdings) {
  return holdings.map(({ name }) => name);
}

it.each([
  ['value', ['Nestlé', 'GBP cash account', 'iShares', 'Adyen']],
  ['name', ['Adyen', 'GBP cash account', 'iShares', 'Nestlé']],
  ['gain', ['iShares', 'Nestlé', 'Adyen', 'GBP cash account']],
  ['loss', ['Nestlé', 'iShares', 'Adyen', 'GBP cash account']],
])('sorts by %s', (order, expectedNames) => {
  expect(getNames(sortHoldings(POSITIONS, order))).toEqual(expectedNames);
});

it.each([' NESTLE ', 'ch00388', 'chf'])('finds a holding by "%s"', (search) => {
  expect(getNames(filterHoldings(sortHoldings(POSITIONS, 'value'), search))).toEqual(['Nestlé']);
});

it('omits an asset class without holdings', () => {
  const groups = groupHoldings(sortHoldings(POSITIONS, 'value'), createAllocation());

  expect(groups.map(({ title }) => title)).toEqual(['equity', 'cash']);
});
