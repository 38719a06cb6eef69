import { useState, type ReactElement } from 'react';

import { BackHeader } from '../../components/common/BackHeader';
import { Screen } from '../../components/common/Screen';
import { useCachedDashboard } from '../../hooks/useCachedQueries';
import { useGetCombinedHistoryQuery } from '../../services/api/api.generated';
import type { DashboardScreenProps } from '../../types/mainTabNavigation';
import { AllocationSection } from './AllocationSection';
import { ChangeBreakdownSection } from './ChangeBreakdownSection';
import { CombinedReadout } from './CombinedReadout';
import { DEFAULT_HISTORY_PERIOD } from './historyPeriods';
import { HistoryView } from './HistoryView';
import { ReturnsCard } from './ReturnsCard';

export function PerformanceScreen({ navigation }: DashboardScreenProps<'Performance'>): ReactElement {
  const [period, setPeriod] = useState(DEFAULT_HISTORY_PERIOD);
  const historyQuery = useGetCombinedHistoryQuery(period);
  const { data: dashboard, refetch: refetchDashboard } = useCachedDashboard();

  return (
    <Screen>
      <BackHeader title="Performance" onBack={navigation.goBack} />
      <HistoryView
        query={historyQuery}
        period={period}
        onPeriodChange={setPeriod}
        onRefresh={() => Promise.all([historyQuery.refetch(), refetchDashboard()])}
        Readout={CombinedReadout}
      >
        {(history) => (
          <>
            <ChangeBreakdownSection history={history} />
            <ReturnsCard history={history} />
            {dashboard && (
              <AllocationSection
                allocation={dashboard.allocation}
                reportingCurrency={dashboard.reportingCurrency}
              />
            )}
          </>
        )}
      </HistoryView>
    </Screen>
  );
}
