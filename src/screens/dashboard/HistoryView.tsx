import type { ComponentType, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/common/Card';
import { QueryView } from '../../components/common/QueryView';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SPACING } from '../../constants/layout';
import type { HistoryPeriod, ValuationHistory } from '../../services/api/api.generated';
import type { QueryResult } from '../../types/queryResult';
import { HistorySkeleton } from './HistorySkeleton';
import { PeriodChips } from './PeriodChips';
import { ValuationCard, type ReadoutProps } from './ValuationCard';

interface HistoryViewProps {
  query: QueryResult<ValuationHistory>;
  period: HistoryPeriod;
  onPeriodChange: (period: HistoryPeriod) => void;
  onRefresh: () => unknown;
  Readout: ComponentType<ReadoutProps>;
  /** Renders the sections below the valuation line. */
  children: (history: ValuationHistory) => ReactNode;
}

/** The history of one period, led by its valuation line, or its loading, error or offline state. */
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
          {children(history)}
        </ScrollContent>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  chipsCard: { margin: SPACING.lg, marginBottom: 0, paddingTop: 0 },
});
