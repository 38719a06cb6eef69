import type { ReactElement } from 'react';

import { BackHeader } from '../../components/common/BackHeader';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { GroupLabel } from '../../components/lists/GroupLabel';
import { useGetPositionQuery } from '../../services/api/api.generated';
import type { DashboardScreenProps } from '../../types/mainTabNavigation';
import { HoldingFacts } from './holdings/HoldingFacts';
import { HoldingSkeleton } from './holdings/HoldingSkeleton';
import { HoldingSummary } from './holdings/HoldingSummary';
import { HoldingTransactionsStatus } from './holdings/HoldingTransactionsStatus';
import { TransactionList } from './transactions/TransactionList';
import { useTransactions } from './transactions/useTransactions';

export function HoldingDetailScreen({
  navigation,
  route,
}: DashboardScreenProps<'HoldingDetail'>): ReactElement {
  const { portfolioId, instrumentId } = route.params;
  const positionQuery = useGetPositionQuery({ id: portfolioId, instrumentId });
  const transactionsQuery = useTransactions({ id: portfolioId, instrumentId });

  return (
    <Screen>
      <BackHeader title="Holding" onBack={navigation.goBack} />
      <QueryView
        query={positionQuery}
        skeleton={<HoldingSkeleton />}
        errorTitle="We couldn’t load this holding"
      >
        {(detail) => (
          <TransactionList
            scope="holding"
            transactions={transactionsQuery.currentData ?? []}
            nextPage={transactionsQuery.nextPage}
            onRefresh={() => Promise.all([positionQuery.refetch(), transactionsQuery.refetch()])}
            header={
              <>
                <HoldingSummary detail={detail} />
                <HoldingFacts detail={detail} />
                <GroupLabel label="Transactions" />
                <HoldingTransactionsStatus query={transactionsQuery} />
              </>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
