import type { ReactElement } from 'react';

import { QueryView } from '../../../components/common/QueryView';
import { StateView } from '../../../components/common/StateView';
import { GroupedList } from '../../../components/lists/GroupedList';
import { ListSkeleton } from '../../../components/lists/ListSkeleton';
import { MaturityRow } from '../../../components/lists/MaturityRow';
import type { Maturity, MaturityList } from '../../../services/api/api.generated';
import type { QueryResult } from '../../../types/queryResult';
import { groupItems } from '../../../utils/groupItems';
import { MaturityLadder } from './MaturityLadder';

interface MaturitiesViewProps {
  query: QueryResult<MaturityList>;
  hasPortfolioNames: boolean;
  onOpen: (maturity: Maturity) => void;
  onRefresh: () => unknown;
}

export function MaturitiesView({
  query,
  hasPortfolioNames,
  onOpen,
  onRefresh,
}: MaturitiesViewProps): ReactElement {
  function renderMaturities({ items, ladder, reportingCurrency }: MaturityList): ReactElement {
    if (items.length === 0) {
      return (
        <StateView
          kind="empty"
          icon="calendar-outline"
          title="No upcoming maturities"
          message="Bonds and fixed deposits will appear here, earliest first."
        />
      );
    }

    const maturities = items.map((item) => ({ ...item, id: `${item.portfolioId}/${item.instrumentId}` }));
    return (
      <GroupedList
        groups={groupItems(maturities, ({ maturityDate }) => maturityDate.slice(0, 'YYYY'.length))}
        ListHeaderComponent={<MaturityLadder ladder={ladder} currency={reportingCurrency} />}
        renderRow={(maturity) => (
          <MaturityRow
            maturity={maturity}
            reportingCurrency={reportingCurrency}
            hasPortfolioName={hasPortfolioNames}
            onPress={() => onOpen(maturity)}
          />
        )}
        onRefresh={onRefresh}
      />
    );
  }

  return (
    <QueryView query={query} skeleton={<ListSkeleton />} errorTitle="We couldn’t load your maturities">
      {renderMaturities}
    </QueryView>
  );
}
