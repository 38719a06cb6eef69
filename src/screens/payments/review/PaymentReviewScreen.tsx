import { useEffect, type ReactElement } from 'react';

import { BackHeader } from '../../../components/common/BackHeader';
import { Screen } from '../../../components/common/Screen';
import { useGetPaymentQuery } from '../../../services/api/paymentsApi';
import { playHaptic } from '../../../services/device/haptics';
import type { PaymentsScreenProps } from '../../../types/mainTabNavigation';
import { PaymentSkeleton } from '../common/PaymentSkeleton';
import { PaymentReview } from './PaymentReview';

export function PaymentReviewScreen({
  navigation,
  route,
}: PaymentsScreenProps<'PaymentReview'>): ReactElement {
  const { paymentId } = route.params;
  // The form cached the draft before it opened this screen.
  const { data: payment } = useGetPaymentQuery(paymentId);
  const isSubmitted = payment !== undefined && payment.status !== 'draft';

  // The form and this screen leave the stack, so no back button or gesture can return to them.
  useEffect(() => {
    if (!isSubmitted) return;
    playHaptic('success');
    navigation.reset({
      index: 1,
      routes: [{ name: 'Payments' }, { name: 'PaymentResult', params: { paymentId } }],
    });
  }, [isSubmitted, navigation, paymentId]);

  return (
    <Screen>
      <BackHeader title="Review" onBack={navigation.goBack} />
      {payment ? (
        <PaymentReview
          draft={payment}
          onEdit={navigation.goBack}
          onExit={() => navigation.reset({ index: 0, routes: [{ name: 'Payments' }] })}
        />
      ) : (
        <PaymentSkeleton />
      )}
    </Screen>
  );
}
