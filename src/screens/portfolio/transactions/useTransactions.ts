import type { Transaction } from '../../../services/api/api.generated';
import {
  useListTransactionPagesInfiniteQuery,
  type TransactionQuery,
} from '../../../services/api/transactionsApi';
import type { QueryResult } from '../../../types/queryResult';

export interface NextPage {
  hasFailed: boolean;
  load: () => void;
}

interface TransactionsResult extends QueryResult<Transaction[]> {
  /** Null after the last page. */
  nextPage: NextPage | null;
}

/** Queries transactions page by page, and returns the loaded pages as one list. */
export function useTransactions(transactionQuery: TransactionQuery): TransactionsResult {
  const query = useListTransactionPagesInfiniteQuery(transactionQuery);
  // Not memoised: FlashList reports its end once per array, and must report it again after a refetch.
  const transactions = query.data?.pages.flatMap(({ items }) => items);

  return {
    data: transactions,
    currentData: query.currentData && transactions,
    // The end of the list reports a later page's failure.
    error: query.isFetchNextPageError ? undefined : query.error,
    isFetching: query.isFetching,
    refetch: () => query.refetch({ refetchCachedPages: false }),
    nextPage: query.hasNextPage
      ? { hasFailed: query.isFetchNextPageError, load: () => void query.fetchNextPage() }
      : null,
  };
}
