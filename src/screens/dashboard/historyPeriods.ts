import type { HistoryPeriod } from '../../services/api/api.generated';

export const DEFAULT_HISTORY_PERIOD: HistoryPeriod = '1Y';

export const HISTORY_PERIODS: readonly HistoryPeriod[] = ['1M', '3M', '6M', 'YTD', '1Y', '3Y', 'MAX'];

/** `phrase` follows a return: "+6.92% over 1 year". */
export const HISTORY_PERIOD_TEXTS: Record<HistoryPeriod, { label: string; phrase: string }> = {
  '1M': { label: '1M', phrase: 'over 1 month' },
  '3M': { label: '3M', phrase: 'over 3 months' },
  '6M': { label: '6M', phrase: 'over 6 months' },
  YTD: { label: 'YTD', phrase: 'this year' },
  '1Y': { label: '1Y', phrase: 'over 1 year' },
  '3Y': { label: '3Y', phrase: 'over 3 years' },
  MAX: { label: 'Max', phrase: 'overall' },
};
