import { api, type ListTransactionsApiArg, type TransactionPage } from './api.generated';

const PAGE_SIZE = 100;

export type TransactionQuery = Omit<ListTransactionsApiArg, 'cursor' | 'limit'>;

// The generator writes only single-page queries, so the paged form of listTransactions is declared here.
export const { useListTransactionPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listTransactionPages: build.infiniteQuery<TransactionPage, TransactionQuery, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { id, ...filters }, pageParam }) => ({
        url: `/portfolios/${id}/transactions`,
        params: { ...filters, cursor: pageParam ?? undefined, limit: PAGE_SIZE },
      }),
    }),
  }),
});
