import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';

import { IconButton } from '../../../components/common/IconButton';
import { QueryView } from '../../../components/common/QueryView';
import { Screen } from '../../../components/common/Screen';
import { StateView } from '../../../components/common/StateView';
import { TitleHeader } from '../../../components/common/TitleHeader';
import { ListSkeleton } from '../../../components/lists/ListSkeleton';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useListPaymentPagesInfiniteQuery } from '../../../services/api/paymentsApi';
import type { PaymentsScreenProps } from '../../../types/mainTabNavigation';
import { PaymentList } from './PaymentList';
import { PaymentListActions } from './PaymentListActions';
import { PaymentNoticeModal } from './PaymentNoticeModal';

export function PaymentsScreen({ navigation }: PaymentsScreenProps<'Payments'>): ReactElement {
  const isOffline = useIsOffline();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowWindow();
  const query = useListPaymentPagesInfiniteQuery();
  const { refetch, hasNextPage, fetchNextPage, isFetchingNextPage } = query;
  const canLoadNextPage = hasNextPage && !query.isFetching && !query.isError;
  const isEmpty = query.data?.pages[0]?.items.length === 0;
  // At a large text size, two pinned buttons would leave little room for the list.
  const hasHeaderAction = isEmpty || isLargeText;

  // The bank and the other screens of this stack both change statuses.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  const openForm = (): void => navigation.navigate('PaymentForm');
  const openBeneficiaries = (): void => navigation.navigate('Beneficiaries');

  return (
    <Screen>
      <TitleHeader
        title="Payments"
        actions={
          hasHeaderAction && (
            <IconButton
              icon="people-outline"
              accessibilityLabel="Beneficiaries"
              variant="onGradient"
              onPress={openBeneficiaries}
            />
          )
        }
      />
      {!isEmpty && (
        <PaymentListActions
          onNewPayment={openForm}
          onBeneficiaries={hasHeaderAction ? undefined : openBeneficiaries}
        />
      )}
      <QueryView
        query={query}
        skeleton={<ListSkeleton hasDiscs={!isNarrow} />}
        errorTitle="We couldn’t load your payments"
      >
        {({ pages }) =>
          isEmpty ? (
            <StateView
              kind="empty"
              icon="paper-plane-outline"
              title="No payments yet"
              message={
                isOffline
                  ? 'Payments need a connection.'
                  : 'Pay anyone in the UK or abroad from your cash accounts.'
              }
              action={{ label: 'New payment', onPress: openForm, isDisabled: isOffline }}
            />
          ) : (
            <PaymentList
              pages={pages}
              isLoadingMore={isFetchingNextPage}
              onRefresh={refetch}
              onEndReached={canLoadNextPage ? fetchNextPage : undefined}
              onSelect={(paymentId) => navigation.navigate('PaymentDetail', { paymentId })}
            />
          )
        }
      </QueryView>
      <PaymentNoticeModal />
    </Screen>
  );
}
