import type { ColorName } from './colors';

/** The label and color of each of the API's asset classes. */
export const ASSET_CLASSES = {
  equity: { label: 'Equity', color: 'equity' },
  fixed_income: { label: 'Fixed income', color: 'fixedIncome' },
  fund: { label: 'Funds', color: 'fund' },
  alternative: { label: 'Alternatives', color: 'alternative' },
  cash: { label: 'Cash', color: 'cash' },
  other: { label: 'Other', color: 'otherAsset' },
} as const satisfies Record<string, { label: string; color: ColorName }>;
