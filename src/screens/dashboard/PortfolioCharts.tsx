import { useState, type ReactElement } from 'react';

import { useGetPortfolioHistoryQuery, useListPositionsQuery } from '../../services/api/api.generated';
import { ChangeBreakdownSection } from './ChangeBreakdownSection';
import { DEFAULT_HISTORY_PERIOD } from './historyPeriods';
import { HistoryView } from './HistoryView';
import { PortfolioReadout } from './PortfolioReadout';
import { ReturnsCard } from './ReturnsCard';

/** The content of Portfolio detail's Charts segment. */
export function PortfolioCharts({ portfolioId }: { portfolioId: string }): ReactElement {
  const [period, setPeriod] = useState(DEFAULT_HISTORY_PERIOD);
  const historyQuery = useGetPortfolioHistoryQuery({ id: portfolioId, period });
  const positionsQuery = useListPositionsQuery(portfolioId);

  return (
    <HistoryView
      historyQuery={historyQuery}
      allocationQuery={positionsQuery}
      period={period}
      onPeriodChange={setPeriod}
      Readout={PortfolioReadout}
    >
      {(history) => (
        <>
          <ReturnsCard history={history} />
          <ChangeBreakdownSection history={history} />
        </>
      )}
    </HistoryView>
  );
}
