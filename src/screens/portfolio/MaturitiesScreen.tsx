import type { ReactElement } from 'react';

import { BackHeader } from '../../components/common/BackHeader';
import { Screen } from '../../components/common/Screen';
import { useRefetchOnScreenFocus } from '../../hooks/useRefetchOnScreenFocus';
import { useListMaturitiesQuery } from '../../services/api/api.generated';
import type { DashboardScreenProps } from '../../types/mainTabNavigation';
import { MaturitiesView } from './maturities/MaturitiesView';

export function MaturitiesScreen({ navigation }: DashboardScreenProps<'Maturities'>): ReactElement {
  const query = useListMaturitiesQuery();
  useRefetchOnScreenFocus(query);

  return (
    <Screen>
      <BackHeader title="Maturities" onBack={navigation.goBack} />
      <MaturitiesView
        query={query}
        hasPortfolioNames
        onRefresh={query.refetch}
        onOpen={({ portfolioId, instrumentId }) =>
          navigation.navigate('HoldingDetail', { portfolioId, instrumentId })
        }
      />
    </Screen>
  );
}
