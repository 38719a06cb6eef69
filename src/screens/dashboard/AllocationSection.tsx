import type { ReactElement } from 'react';

import { AllocationChart } from '../../components/charts/AllocationChart';
import { Card } from '../../components/common/Card';
import { QueryView } from '../../components/common/QueryView';
import { SectionTitle } from '../../components/common/SectionTitle';
import { ListSkeleton } from '../../components/lists/ListSkeleton';
import type { AllocationSlice } from '../../services/api/api.generated';
import type { QueryResult } from '../../types/queryResult';

export type AllocationQuery = QueryResult<{ allocation: AllocationSlice[]; reportingCurrency: string }>;

/** The allocation below a history. It comes from another request, so it has its own loading and error states. */
export function AllocationSection({ query }: { query: AllocationQuery }): ReactElement | null {
  if (query.currentData?.allocation.length === 0) return null;

  return (
    <>
      <SectionTitle title="Asset allocation" />
      <QueryView
        query={query}
        isInsideGutter
        skeleton={<ListSkeleton rowCount={2} isInline />}
        errorTitle="We couldn’t load the allocation"
        renderFailure={(stateView) => <Card>{stateView}</Card>}
      >
        {({ allocation, reportingCurrency }) => (
          <Card>
            <AllocationChart allocation={allocation} currency={reportingCurrency} />
          </Card>
        )}
      </QueryView>
    </>
  );
}
