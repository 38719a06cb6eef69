import Big from 'big.js';

import { calculateRemainingPercent, calculateSharePercent } from './percentages.js';
import type { Total } from './totalsRepository.js';

/** Sorts the largest value first and unknown values last. Equal values keep their order. */
export function sortByValue<Item extends Total>(items: Item[]): Item[] {
  return items.toSorted((left, right) =>
    left.value === null || right.value === null
      ? Number(left.value === null) - Number(right.value === null)
      : new Big(right.value).cmp(left.value),
  );
}

/** Sorts `subtotals` and gives each its percentage. The largest takes the rounding remainder. */
export function createSlices<Subtotal extends Total>(
  subtotals: Subtotal[],
  total: string | null,
): (Subtotal & { percent: string | null })[] {
  const slices = sortByValue(subtotals).map((subtotal) => ({
    ...subtotal,
    percent: calculateSharePercent(subtotal.value, total),
  }));
  const [largestSlice, ...otherSlices] = slices;
  if (!largestSlice || largestSlice.percent === null) return slices;
  const percent = calculateRemainingPercent(otherSlices.flatMap((slice) => slice.percent ?? []));
  return [{ ...largestSlice, percent }, ...otherSlices];
}
