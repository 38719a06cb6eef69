import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BackHeader } from '../../../components/common/BackHeader';
import { Notice } from '../../../components/common/Notice';
import { QueryView } from '../../../components/common/QueryView';
import { Screen } from '../../../components/common/Screen';
import { ScrollContent } from '../../../components/common/ScrollContent';
import { GroupLabel } from '../../../components/lists/GroupLabel';
import { SPACING } from '../../../constants/layout';
import { useGetPaymentQuery } from '../../../services/api/paymentsApi';
import type { PaymentsScreenProps } from '../../../types/mainTabNavigation';
import { PaymentCard } from '../common/PaymentCard';
import { PaymentSkeleton } from '../common/PaymentSkeleton';
import { PaymentTimeline } from '../common/PaymentTimeline';
import { PaymentActions } from './PaymentActions';

const STATUS_POLL_INTERVAL_MS = 30_000;

export function PaymentDetailScreen({
  navigation,
  route,
}: PaymentsScreenProps<'PaymentDetail'>): ReactElement {
  const { paymentId } = route.params;
  const query = useGetPaymentQuery(paymentId, {
    refetchOnMountOrArgChange: true,
    pollingInterval: useIsFocused() ? STATUS_POLL_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  });

  return (
    <Screen>
      <BackHeader title="Payment" onBack={navigation.goBack} />
      <QueryView query={query} skeleton={<PaymentSkeleton />} errorTitle="We couldn’t load this payment">
        {(payment) => (
          <ScrollContent onRefresh={query.refetch}>
            {payment.rejectReason !== null && (
              <Notice
                kind="error"
                title="We didn’t send this payment."
                message={payment.rejectReason}
                style={styles.reason}
              />
            )}
            <PaymentCard payment={payment} />
            <PaymentActions
              payment={payment}
              onPayAgain={() => navigation.navigate('PaymentForm', { sourcePaymentId: paymentId })}
            />
            <GroupLabel label="Progress" />
            <PaymentTimeline payment={payment} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  reason: { marginBottom: SPACING.md },
});
