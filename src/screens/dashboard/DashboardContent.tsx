import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AllocationChart } from '../../components/charts/AllocationChart';
import { CurrencyChart } from '../../components/charts/CurrencyChart';
import { Card } from '../../components/common/Card';
import { SectionTitle } from '../../components/common/SectionTitle';
import { MaturityRow } from '../../components/lists/MaturityRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { SPACING } from '../../constants/layout';
import type { Dashboard } from '../../services/api/api.generated';
import { PortfolioCard } from './PortfolioCard';
import { QuickActions } from './QuickActions';
import { SummaryCard } from './SummaryCard';
import { useDashboardNavigation } from './useDashboardNavigation';

export function DashboardContent({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const navigation = useDashboardNavigation();
  const { reportingCurrency, portfolios, allocation, currencyHoldings, nextMaturities } = dashboard;

  return (
    <>
      <SummaryCard dashboard={dashboard} onOpenPerformance={() => navigation.navigate('Performance')} />
      <QuickActions />

      <SectionTitle title="Portfolios" />
      <View style={styles.portfolios}>
        {portfolios.map((portfolio) => (
          <PortfolioCard
            key={portfolio.id}
            portfolio={portfolio}
            reportingCurrency={reportingCurrency}
            onPress={() => navigation.navigate('PortfolioDetail', { portfolioId: portfolio.id })}
          />
        ))}
      </View>

      {allocation.length > 0 && (
        <>
          <SectionTitle title="Asset allocation" />
          <Card>
            <AllocationChart allocation={allocation} currency={reportingCurrency} />
          </Card>
        </>
      )}

      {currencyHoldings.length > 0 && (
        <>
          <SectionTitle title="Currency holdings" />
          <Card style={styles.currencyCard}>
            <CurrencyChart holdings={currencyHoldings} reportingCurrency={reportingCurrency} />
          </Card>
        </>
      )}

      {nextMaturities.length > 0 && (
        <>
          <SectionTitle title="Upcoming maturities" onSeeAll={() => navigation.navigate('Maturities')} />
          <RowGroup>
            {nextMaturities.map((maturity) => {
              const { portfolioId, instrumentId } = maturity;
              return (
                <MaturityRow
                  key={`${portfolioId}/${instrumentId}`}
                  maturity={maturity}
                  reportingCurrency={reportingCurrency}
                  onPress={() => navigation.navigate('HoldingDetail', { portfolioId, instrumentId })}
                />
              );
            })}
          </RowGroup>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  portfolios: { gap: SPACING.sm },
  currencyCard: { paddingTop: SPACING.md, paddingBottom: SPACING.md },
});
