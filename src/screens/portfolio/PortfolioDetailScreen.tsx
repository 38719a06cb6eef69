import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Screen } from '../../components/common/Screen';
import { Segments } from '../../components/common/Segments';
import { useCachedDashboard } from '../../hooks/useCachedQueries';
import { useRefetchOnScreenFocus } from '../../hooks/useRefetchOnScreenFocus';
import { useListPositionsQuery } from '../../services/api/api.generated';
import type { DashboardScreenProps } from '../../types/mainTabNavigation';
import { PortfolioCharts } from '../dashboard/PortfolioCharts';
import { DEFAULT_HOLDINGS_OPTIONS } from './holdings/arrangeHoldings';
import { HoldingsSegment } from './holdings/HoldingsSegment';
import { MaturitiesSegment } from './maturities/MaturitiesSegment';
import { PortfolioHeader } from './PortfolioHeader';
import { EMPTY_TRANSACTION_FILTER } from './transactions/transactionFilter';
import { TransactionsSegment } from './transactions/TransactionsSegment';

const SEGMENTS = [
  { value: 'holdings', label: 'Holdings' },
  { value: 'maturities', label: 'Maturities' },
  { value: 'transactions', label: 'Transactions' },
  { value: 'charts', label: 'Charts' },
] as const;

type Segment = (typeof SEGMENTS)[number]['value'];

export function PortfolioDetailScreen({
  navigation,
  route,
}: DashboardScreenProps<'PortfolioDetail'>): ReactElement {
  const { portfolioId } = route.params;
  const [segment, setSegment] = useState<Segment>('holdings');
  // The filters live here so that they survive a visit to another segment.
  const [holdingsOptions, setHoldingsOptions] = useState(DEFAULT_HOLDINGS_OPTIONS);
  const [transactionFilter, setTransactionFilter] = useState(EMPTY_TRANSACTION_FILTER);

  const positionsQuery = useListPositionsQuery(portfolioId);
  useRefetchOnScreenFocus(positionsQuery);
  const positions = positionsQuery.currentData;
  const dashboard = useCachedDashboard().data;
  // The Dashboard's summary fills the header until the positions arrive.
  const portfolio = positions?.portfolio ?? dashboard?.portfolios.find(({ id }) => id === portfolioId);

  function openHolding(instrumentId: string): void {
    Keyboard.dismiss();
    navigation.navigate('HoldingDetail', { portfolioId, instrumentId });
  }

  return (
    <Screen>
      <PortfolioHeader
        portfolio={portfolio}
        reportingCurrency={(positions ?? dashboard)?.reportingCurrency}
        onBack={navigation.goBack}
      />
      <Segments options={SEGMENTS} value={segment} onChange={setSegment} />
      {segment === 'holdings' && (
        <HoldingsSegment
          query={positionsQuery}
          options={holdingsOptions}
          onOptionsChange={setHoldingsOptions}
          onOpenHolding={openHolding}
        />
      )}
      {segment === 'maturities' && (
        <MaturitiesSegment
          portfolioId={portfolioId}
          onOpenHolding={openHolding}
          onRefreshHeader={positionsQuery.refetch}
        />
      )}
      {segment === 'transactions' && (
        <TransactionsSegment
          portfolioId={portfolioId}
          portfolioName={portfolio?.name}
          currentDate={dashboard?.currentDate}
          filter={transactionFilter}
          onFilterChange={setTransactionFilter}
          onRefreshHeader={positionsQuery.refetch}
        />
      )}
      {segment === 'charts' && <PortfolioCharts portfolioId={portfolioId} />}
    </Screen>
  );
}
