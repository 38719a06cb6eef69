import { useEffect, type ReactElement } from 'react';

import { BackHeader } from '../../../components/common/BackHeader';
import { Screen } from '../../../components/common/Screen';
import { useGetPaymentQuery } from '../../../services/api/paymentsApi';
import { playHaptic } from '../../../services/device/haptics';
import type { PaymentsScreenProps } from '../../../types/mainTabNavigation';
import { PaymentSkeleton } from '../common/PaymentSkeleton';
import { PaymentReview } from './PaymentReview';
import { useReviewNavigation } from './useReviewNavigation';

export function PaymentReviewScreen({
  navigation,
  route,
}: PaymentsScreenProps<'PaymentReview'>): ReactElement {
  const { openForm, removeForm, openList, openResult } = useReviewNavigation({ navigation, route });
  // The form cached the draft before it opened this screen.
  const { data: payment } = useGetPaymentQuery(route.params.paymentId);
  const isSubmitted = payment !== undefined && payment.status !== 'draft';

  useEffect(() => {
    if (!isSubmitted) return;
    playHaptic('success');
    openResult();
  }, [isSubmitted, openResult]);

  return (
    <Screen>
      <BackHeader title="Review" onBack={navigation.goBack} />
      {payment ? (
        <PaymentReview draft={payment} onEdit={openForm} onUnanswered={removeForm} onExit={openList} />
      ) : (
        <PaymentSkeleton />
      )}
    </Screen>
  );
}
