import type { TransactionType } from '../../../services/api/api.generated';
import { ANY_DATE, type DateRange } from './dateRanges';

export interface TransactionFilter {
  dateRange: DateRange;
  type: TransactionType | null;
  /** Null while the search field is closed. */
  search: string | null;
}

export const EMPTY_TRANSACTION_FILTER: TransactionFilter = { dateRange: ANY_DATE, type: null, search: null };
