import { useState, type ReactElement } from 'react';

import { BackHeader } from '../../components/common/BackHeader';
import { Screen } from '../../components/common/Screen';
import { useCachedDashboard } from '../../hooks/useCachedQueries';
import { useGetCombinedHistoryQuery } from '../../services/api/api.generated';
import type { DashboardScreenProps } from '../../types/mainTabNavigation';
import { ChangeBreakdownSection } from './ChangeBreakdownSection';
import { CombinedReadout } from './CombinedReadout';
import { DEFAULT_HISTORY_PERIOD } from './historyPeriods';
import { HistoryView } from './HistoryView';
import { ReturnsCard } from './ReturnsCard';

export function PerformanceScreen({ navigation }: DashboardScreenProps<'Performance'>): ReactElement {
  const [period, setPeriod] = useState(DEFAULT_HISTORY_PERIOD);
  const historyQuery = useGetCombinedHistoryQuery(period);
  const dashboardQuery = useCachedDashboard();

  return (
    <Screen>
      <BackHeader title="Performance" onBack={navigation.goBack} />
      <HistoryView
        historyQuery={historyQuery}
        allocationQuery={dashboardQuery}
        period={period}
        onPeriodChange={setPeriod}
        Readout={CombinedReadout}
      >
        {(history) => (
          <>
            <ChangeBreakdownSection history={history} />
            <ReturnsCard history={history} />
          </>
        )}
      </HistoryView>
    </Screen>
  );
}
