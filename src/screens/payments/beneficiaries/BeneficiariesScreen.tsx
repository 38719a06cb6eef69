import type { ReactElement } from 'react';

import { Avatar } from '../../../components/common/Avatar';
import { BackHeader } from '../../../components/common/BackHeader';
import { IconButton } from '../../../components/common/IconButton';
import { QueryView } from '../../../components/common/QueryView';
import { Screen } from '../../../components/common/Screen';
import { StateView } from '../../../components/common/StateView';
import { GroupedList } from '../../../components/lists/GroupedList';
import { ListRow } from '../../../components/lists/ListRow';
import { ListSkeleton } from '../../../components/lists/ListSkeleton';
import type { Beneficiary } from '../../../services/api/api.generated';
import { useListBeneficiariesQuery } from '../../../services/api/paymentsApi';
import type { PaymentsScreenProps } from '../../../types/mainTabNavigation';
import { formatBankDetails } from '../common/paymentText';

export function BeneficiariesScreen({ navigation }: PaymentsScreenProps<'Beneficiaries'>): ReactElement {
  const query = useListBeneficiariesQuery(undefined, { refetchOnMountOrArgChange: true });
  const openEmptyForm = (): void => navigation.navigate('BeneficiaryForm');

  function renderRow(beneficiary: Beneficiary): ReactElement {
    return (
      <ListRow
        leading={<Avatar name={beneficiary.name} />}
        title={beneficiary.name}
        subtitle={formatBankDetails(beneficiary)}
        hasChevron
        onPress={() => navigation.navigate('BeneficiaryForm', { beneficiaryId: beneficiary.id })}
      />
    );
  }

  return (
    <Screen>
      <BackHeader
        title="Beneficiaries"
        onBack={navigation.goBack}
        action={
          <IconButton
            icon="add"
            accessibilityLabel="Add beneficiary"
            color="primary"
            onPress={openEmptyForm}
          />
        }
      />
      <QueryView query={query} skeleton={<ListSkeleton />} errorTitle="We couldn’t load your beneficiaries">
        {({ items }) =>
          items.length === 0 ? (
            <StateView
              kind="empty"
              icon="people-outline"
              title="No beneficiaries yet"
              message="Save the people and businesses you pay, and enter their details only once."
              action={{ label: 'Add a beneficiary', onPress: openEmptyForm }}
            />
          ) : (
            <GroupedList
              groups={[{ title: `${items.length} saved`, items }]}
              renderRow={renderRow}
              onRefresh={query.refetch}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
