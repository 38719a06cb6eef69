import { useState, type ReactElement } from 'react';

import { useGetPortfolioHistoryQuery, useListPositionsQuery } from '../../services/api/api.generated';
import { AllocationSection } from './AllocationSection';
import { ChangeBreakdownSection } from './ChangeBreakdownSection';
import { DEFAULT_HISTORY_PERIOD } from './historyPeriods';
import { HistoryView } from './HistoryView';
import { PortfolioReadout } from './PortfolioReadout';
import { ReturnsCard } from './ReturnsCard';

/** The content of Portfolio detail's Charts segment. */
export function PortfolioCharts({ portfolioId }: { portfolioId: string }): ReactElement {
  const [period, setPeriod] = useState(DEFAULT_HISTORY_PERIOD);
  const historyQuery = useGetPortfolioHistoryQuery({ id: portfolioId, period });
  const { currentData: positions, refetch: refetchPositions } = useListPositionsQuery(portfolioId);

  return (
    <HistoryView
      query={historyQuery}
      period={period}
      onPeriodChange={setPeriod}
      onRefresh={() => Promise.all([historyQuery.refetch(), refetchPositions()])}
      Readout={PortfolioReadout}
    >
      {(history) => (
        <>
          <ReturnsCard history={history} />
          <ChangeBreakdownSection history={history} />
          {positions && (
            <AllocationSection
              allocation={positions.allocation}
              reportingCurrency={positions.reportingCurrency}
            />
          )}
        </>
      )}
    </HistoryView>
  );
}
