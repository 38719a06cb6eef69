import Big from 'big.js';

import type { AssetClass, CashHolding, Position, PositionList } from '../../../services/api/api.generated';
import type { ItemGroup } from '../../../utils/groupItems';
import { normalizeSearchText } from '../../../utils/text';

export type Holding = { id: string; name: string; assetClass: AssetClass } & (
  ({ kind: 'position' } & Position) | ({ kind: 'cash'; unrealisedGain: null } & CashHolding)
);

export const HOLDING_ORDERS = [
  { value: 'value', label: 'Largest first' },
  { value: 'name', label: 'A to Z' },
  { value: 'gain', label: 'Largest gain' },
  { value: 'loss', label: 'Largest loss' },
] as const;

type HoldingOrder = (typeof HOLDING_ORDERS)[number]['value'];

export interface HoldingsOptions {
  isGrouped: boolean;
  order: HoldingOrder;
  search: string | null;
}

export const DEFAULT_HOLDINGS_OPTIONS: HoldingsOptions = { isGrouped: true, order: 'value', search: null };

/** Returns a portfolio's positions and cash accounts as one sorted list. */
export function sortHoldings({ items, cashAccounts }: PositionList, order: HoldingOrder): Holding[] {
  const holdings = [...items.map(toPositionHolding), ...cashAccounts.map(toCashHolding)];
  switch (order) {
    case 'value':
      return sortByAmount(holdings, 'value', 'descending');
    case 'gain':
      return sortByAmount(holdings, 'unrealisedGain', 'descending');
    case 'loss':
      return sortByAmount(holdings, 'unrealisedGain', 'ascending');
    case 'name':
      return sortByName(holdings);
  }
}

/** Keeps the holdings whose name, currency, ISIN or account number contains `search`. */
export function filterHoldings(holdings: Holding[], search: string): Holding[] {
  const searchText = normalizeSearchText(search);
  if (searchText === '') return holdings;
  return holdings.filter((holding) => {
    const identifier = holding.kind === 'position' ? holding.isin : holding.ibanOrAccount;
    return normalizeSearchText([holding.name, holding.currency, identifier].join(' ')).includes(searchText);
  });
}

/** Returns one group per asset class, titled with that class, in the allocation's order. */
export function groupHoldings(
  holdings: Holding[],
  allocation: PositionList['allocation'],
): ItemGroup<Holding>[] {
  return allocation
    .map(({ assetClass }) => ({
      title: assetClass,
      items: holdings.filter((holding) => holding.assetClass === assetClass),
    }))
    .filter(({ items }) => items.length > 0);
}

function toPositionHolding(position: Position): Holding {
  return { ...position, kind: 'position', id: position.instrumentId };
}

function toCashHolding(account: CashHolding): Holding {
  return {
    ...account,
    kind: 'cash',
    name: `${account.currency} cash account`,
    assetClass: 'cash',
    unrealisedGain: null,
  };
}

/** A holding without the amount comes last in either direction. */
function sortByAmount(
  holdings: Holding[],
  field: 'value' | 'unrealisedGain',
  direction: 'ascending' | 'descending',
): Holding[] {
  const sign = direction === 'ascending' ? 1 : -1;
  const sortedHoldings = holdings
    .flatMap((holding) => (holding[field] === null ? [] : { holding, amount: new Big(holding[field]) }))
    .sort((first, second) => sign * first.amount.cmp(second.amount))
    .map(({ holding }) => holding);
  return [...sortedHoldings, ...holdings.filter((holding) => holding[field] === null)];
}

// localeCompare is avoided because Hermes calls the platform's collator for every comparison.
function sortByName(holdings: Holding[]): Holding[] {
  return holdings
    .map((holding) => ({ holding, sortKey: normalizeSearchText(`${holding.name} ${holding.id}`) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ holding }) => holding);
}
