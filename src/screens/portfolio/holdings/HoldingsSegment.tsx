import type { ReactElement } from 'react';

import { Chip } from '../../../components/common/Chip';
import { QueryView } from '../../../components/common/QueryView';
import { SelectChip } from '../../../components/forms/SelectChip';
import { ListSkeleton } from '../../../components/lists/ListSkeleton';
import type { PositionList } from '../../../services/api/api.generated';
import type { QueryResult } from '../../../types/queryResult';
import { FilterBar } from '../FilterBar';
import { HOLDING_ORDERS, type HoldingsOptions } from './arrangeHoldings';
import { HoldingList } from './HoldingList';

interface HoldingsSegmentProps {
  query: QueryResult<PositionList>;
  options: HoldingsOptions;
  onOptionsChange: (options: HoldingsOptions) => void;
  onOpenHolding: (instrumentId: string) => void;
}

export function HoldingsSegment({
  query,
  options,
  onOptionsChange,
  onOpenHolding,
}: HoldingsSegmentProps): ReactElement {
  function updateOptions(changes: Partial<HoldingsOptions>): void {
    onOptionsChange({ ...options, ...changes });
  }

  return (
    <>
      <FilterBar
        searchLabel="Search holdings"
        search={options.search}
        onSearchChange={(search) => updateOptions({ search })}
      >
        <Chip
          kind="toggle"
          label="By asset class"
          isSelected={options.isGrouped}
          onPress={() => updateOptions({ isGrouped: !options.isGrouped })}
        />
        <SelectChip
          title="Sort by"
          options={HOLDING_ORDERS}
          value={options.order}
          onChange={(order) => updateOptions({ order })}
        />
      </FilterBar>
      <QueryView
        query={query}
        skeleton={<ListSkeleton hasDiscs={false} />}
        errorTitle="We couldn’t load your holdings"
      >
        {(positions) => (
          <HoldingList
            positions={positions}
            options={options}
            onClearSearch={() => updateOptions({ search: null })}
            onOpenHolding={onOpenHolding}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </>
  );
}
