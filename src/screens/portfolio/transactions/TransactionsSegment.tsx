import type { ReactElement } from 'react';

import { IconButton } from '../../../components/common/IconButton';
import { QueryView } from '../../../components/common/QueryView';
import { StateView } from '../../../components/common/StateView';
import { SelectChip } from '../../../components/forms/SelectChip';
import { ListSkeleton } from '../../../components/lists/ListSkeleton';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useShareDownload } from '../../../hooks/useShareDownload';
import type { Transaction } from '../../../services/api/api.generated';
import { FilterBar } from '../FilterBar';
import { DateRangeChip } from './DateRangeChip';
import { EMPTY_TRANSACTION_FILTER, type TransactionFilter } from './transactionFilter';
import { TransactionList } from './TransactionList';
import { TRANSACTION_TYPES } from './transactionTypes';
import { useTransactions } from './useTransactions';

const SEARCH_DELAY_MS = 300;
const TYPE_OPTIONS = [{ value: null, label: 'All types' }, ...Object.values(TRANSACTION_TYPES)];

interface TransactionsSegmentProps {
  portfolioId: string;
  portfolioName: string | undefined;
  currentDate: string | undefined;
  filter: TransactionFilter;
  onFilterChange: (filter: TransactionFilter) => void;
  onRefreshHeader: () => unknown;
}

export function TransactionsSegment({
  portfolioId,
  portfolioName = 'Portfolio',
  currentDate,
  filter,
  onFilterChange,
  onRefreshHeader,
}: TransactionsSegmentProps): ReactElement {
  const isOffline = useIsOffline();
  const { shareDownload, isSharing } = useShareDownload();

  const typedSearch = filter.search?.trim() || undefined;
  const debouncedSearch = useDebouncedValue(typedSearch, SEARCH_DELAY_MS);
  const params = {
    from: filter.dateRange.from,
    to: filter.dateRange.to,
    type: filter.type ?? undefined,
    // Clearing the search applies without the delay.
    search: typedSearch && debouncedSearch,
  };
  const query = useTransactions({ id: portfolioId, ...params });

  function exportTransactions(): void {
    void shareDownload({
      path: `/portfolios/${portfolioId}/transactions/export`,
      params,
      fileName: `${portfolioName} transactions`,
      fileType: 'csv',
    });
  }

  function renderTransactions(transactions: Transaction[]): ReactElement {
    if (transactions.length > 0) {
      return (
        <TransactionList
          key={JSON.stringify(params)}
          scope="portfolio"
          transactions={transactions}
          nextPage={query.nextPage}
          onRefresh={() => Promise.all([query.refetch(), onRefreshHeader()])}
        />
      );
    }
    if (Object.values(params).some((value) => value !== undefined)) {
      return (
        <StateView
          kind="noMatches"
          title="No matching transactions"
          action={{ label: 'Clear filters', onPress: () => onFilterChange(EMPTY_TRANSACTION_FILTER) }}
        />
      );
    }
    return (
      <StateView
        kind="empty"
        icon="swap-vertical-outline"
        title="No transactions yet"
        message="Trades, income and transfers will appear here once they are booked."
      />
    );
  }

  return (
    <>
      <FilterBar
        searchLabel="Search transactions"
        search={filter.search}
        onSearchChange={(search) => onFilterChange({ ...filter, search })}
        action={
          <IconButton
            icon="share-outline"
            variant="outlined"
            accessibilityLabel="Export as CSV"
            isLoading={isSharing}
            isDisabled={isOffline || !query.currentData?.length}
            onPress={exportTransactions}
          />
        }
      >
        {currentDate !== undefined && (
          <DateRangeChip
            currentDate={currentDate}
            range={filter.dateRange}
            onChange={(dateRange) => onFilterChange({ ...filter, dateRange })}
          />
        )}
        <SelectChip
          title="Type"
          options={TYPE_OPTIONS}
          value={filter.type}
          isSelected={filter.type !== null}
          onChange={(type) => onFilterChange({ ...filter, type })}
        />
      </FilterBar>
      <QueryView query={query} skeleton={<ListSkeleton />} errorTitle="We couldn’t load your transactions">
        {renderTransactions}
      </QueryView>
    </>
  );
}
