import type { ReactElement } from 'react';

import { BackHeader } from '../../components/common/BackHeader';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ListSkeleton } from '../../components/lists/ListSkeleton';
import { useListSecurityEventsQuery } from '../../services/api/api.generated';
import type { ProfileScreenProps } from '../../types/mainTabNavigation';
import { SecurityEventList } from './SecurityEventList';

export function SecurityActivityScreen({ navigation }: ProfileScreenProps<'SecurityActivity'>): ReactElement {
  const eventsQuery = useListSecurityEventsQuery(undefined, { refetchOnMountOrArgChange: true });

  return (
    <Screen>
      <BackHeader title="Recent activity" onBack={navigation.goBack} />
      <QueryView query={eventsQuery} skeleton={<ListSkeleton />} errorTitle="We couldn’t load your activity">
        {({ items }) => (
          <SecurityEventList
            events={items}
            onRefresh={eventsQuery.refetch}
            onChangePassword={() => navigation.navigate('ChangePassword')}
          />
        )}
      </QueryView>
    </Screen>
  );
}
