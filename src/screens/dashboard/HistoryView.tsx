import type { ComponentType, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryView } from '../../components/common/QueryView';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SPACING } from '../../constants/layout';
import type { HistoryPeriod, ValuationHistory } from '../../services/api/api.generated';
import type { QueryResult } from '../../types/queryResult';
import { AllocationSection, type AllocationQuery } from './AllocationSection';
import { HistorySkeleton } from './HistorySkeleton';
import { PeriodCard } from './PeriodCard';
import { ValuationSection, type ReadoutProps } from './ValuationSection';

interface HistoryViewProps {
  historyQuery: QueryResult<ValuationHistory>;
  allocationQuery: AllocationQuery;
  period: HistoryPeriod;
  onPeriodChange: (period: HistoryPeriod) => void;
  Readout: ComponentType<ReadoutProps>;
  /** Renders the sections between the valuation line and the allocation. */
  children: (history: ValuationHistory) => ReactNode;
}

/** The history of one period, led by its valuation line, or its loading, error or offline state. */
export function HistoryView({
  historyQuery,
  allocationQuery,
  period,
  onPeriodChange,
  Readout,
  children,
}: HistoryViewProps): ReactElement {
  return (
    <QueryView
      query={historyQuery}
      shouldKeepPreviousData
      skeleton={<HistorySkeleton period={period} onPeriodChange={onPeriodChange} />}
      errorTitle="We couldn’t load your charts"
      renderFailure={(stateView) => (
        <>
          <View style={styles.gutter}>
            <PeriodCard period={period} onPeriodChange={onPeriodChange} />
          </View>
          {stateView}
        </>
      )}
    >
      {(history) => (
        <ScrollContent onRefresh={() => Promise.all([historyQuery.refetch(), allocationQuery.refetch()])}>
          <PeriodCard period={period} onPeriodChange={onPeriodChange}>
            <ValuationSection history={history} Readout={Readout} isLoading={history.period !== period} />
          </PeriodCard>
          {children(history)}
          <AllocationSection query={allocationQuery} />
        </ScrollContent>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  gutter: { padding: SPACING.lg, paddingBottom: 0 },
});
