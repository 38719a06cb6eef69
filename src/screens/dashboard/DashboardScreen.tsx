import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/common/Card';
import { HeroScreen } from '../../components/common/HeroScreen';
import { IconButton } from '../../components/common/IconButton';
import { QueryView } from '../../components/common/QueryView';
import { StateView } from '../../components/common/StateView';
import { SPACING } from '../../constants/layout';
import { useCachedDashboard } from '../../hooks/useCachedQueries';
import { usePreferences } from '../../hooks/usePreferences';
import { useRefetchOnScreenFocus } from '../../hooks/useRefetchOnScreenFocus';
import type { DashboardScreenProps } from '../../types/mainTabNavigation';
import { DashboardContent } from './DashboardContent';
import { DashboardSkeleton } from './DashboardSkeleton';
import { getGreeting } from './getGreeting';

export function DashboardScreen({ navigation }: DashboardScreenProps<'Dashboard'>): ReactElement {
  const query = useCachedDashboard();
  const { areAmountsHidden, toggleAmountVisibility } = usePreferences();
  useRefetchOnScreenFocus(query);

  return (
    <HeroScreen
      overline={getGreeting(new Date())}
      title={query.data?.clientName ?? 'Welcome'}
      onRefresh={query.refetch}
      actions={
        <>
          <IconButton
            variant="onGradient"
            icon={areAmountsHidden ? 'eye-off-outline' : 'eye-outline'}
            accessibilityLabel={areAmountsHidden ? 'Show amounts' : 'Hide amounts'}
            onPress={toggleAmountVisibility}
          />
          <IconButton
            variant="onGradient"
            icon="person-outline"
            accessibilityLabel="Open your profile"
            onPress={() => navigation.navigate('ProfileTab')}
          />
        </>
      }
    >
      <QueryView
        query={query}
        isInsideGutter
        skeleton={<DashboardSkeleton />}
        errorTitle="We couldn’t load your dashboard"
        renderFailure={(stateView) => (
          <Card isRaised style={styles.stateCard}>
            {stateView}
          </Card>
        )}
      >
        {(dashboard) =>
          dashboard.portfolios.length > 0 ? (
            <DashboardContent dashboard={dashboard} />
          ) : (
            <Card isRaised style={styles.stateCard}>
              <StateView
                kind="empty"
                icon="pie-chart-outline"
                title="No portfolios yet"
                message="Your wealth will appear here as soon as we have opened your first portfolio."
                action={{ label: 'View documents', onPress: () => navigation.navigate('DocumentsTab') }}
              />
            </Card>
          )
        }
      </QueryView>
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  stateCard: { padding: 0, paddingTop: SPACING.xl },
});
