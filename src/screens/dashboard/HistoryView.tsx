import type { ComponentType, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/common/Card';
import { QueryView } from '../../components/common/QueryView';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SPACING } from '../../constants/layout';
import type { HistoryPeriod, ValuationHistory } from '../../services/api/api.generated';
import type { QueryResult } from '../../types/queryResult';
import { ChangeBreakdownSection } from './ChangeBreakdownSection';
import { HistorySkeleton } from './HistorySkeleton';
import { PeriodChips } from './PeriodChips';
import { ReturnsCard } from './ReturnsCard';
import { ValuationCard, type ReadoutProps } from './ValuationCard';

interface HistoryViewProps {
  query: QueryResult<ValuationHistory>;
  period: HistoryPeriod;
  onPeriodChange: (period: HistoryPeriod) => void;
  onRefresh: () => unknown;
  Readout: ComponentType<ReadoutProps>;
  /** Sections that do not depend on the period. */
  children: ReactNode;
}

/** The valuation line, the returns and "What changed" for one period, in each of their states. */
export function HistoryView({
  query,
  period,
  onPeriodChange,
  onRefresh,
  Readout,
  children,
}: HistoryViewProps): ReactElement {
  const periodChips = <PeriodChips value={period} onChange={onPeriodChange} />;
  const hasLoadedAnyPeriod = query.data !== undefined;

  return (
    <QueryView
      query={query}
      shouldKeepPreviousData
      skeleton={<HistorySkeleton />}
      errorTitle="We couldn’t load your charts"
      renderFailure={(stateView) => (
        <>
          {hasLoadedAnyPeriod && <Card style={styles.chipsCard}>{periodChips}</Card>}
          {stateView}
        </>
      )}
    >
      {(history) => (
        <ScrollContent onRefresh={onRefresh}>
          <ValuationCard
            history={history}
            Readout={Readout}
            isLoading={history.period !== period}
            footer={periodChips}
          />
          <ReturnsCard history={history} />
          {history.changeBreakdown && (
            <ChangeBreakdownSection
              breakdown={history.changeBreakdown}
              currency={history.reportingCurrency}
            />
          )}
          {children}
        </ScrollContent>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  chipsCard: { margin: SPACING.lg, marginBottom: 0, paddingTop: 0 },
});
