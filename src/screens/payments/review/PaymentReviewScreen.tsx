import { useEffect, type ReactElement } from 'react';

import { BackHeader } from '../../../components/common/BackHeader';
import { Screen } from '../../../components/common/Screen';
import { invalidateAfterSubmission, useGetPaymentQuery } from '../../../services/api/paymentsApi';
import { playHaptic } from '../../../services/device/haptics';
import { useAppDispatch } from '../../../store/hooks';
import type { PaymentsScreenProps } from '../../../types/mainTabNavigation';
import { PaymentSkeleton } from '../common/PaymentSkeleton';
import { PaymentReview } from './PaymentReview';
import { useReviewNavigation } from './useReviewNavigation';

export function PaymentReviewScreen({
  navigation,
  route,
}: PaymentsScreenProps<'PaymentReview'>): ReactElement {
  const dispatch = useAppDispatch();
  const { openForm, removeForm, openList, openResult } = useReviewNavigation({ navigation, route });
  // The form cached the draft before it opened this screen.
  const { data: payment } = useGetPaymentQuery(route.params.paymentId);
  const isSubmitted = payment !== undefined && payment.status !== 'draft';

  useEffect(() => {
    if (!isSubmitted) return;
    playHaptic('success');
    dispatch(invalidateAfterSubmission());
    openResult();
  }, [isSubmitted, dispatch, openResult]);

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
