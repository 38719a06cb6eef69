import { useMemo } from 'react';

import type { PaymentsScreenProps } from '../../../types/mainTabNavigation';

const LIST_ROUTE = { name: 'Payments' } as const;

interface ReviewNavigation {
  /** Returns to the form, or fills a new one from the draft if the form was removed. */
  openForm: () => void;
  removeForm: () => void;
  openList: () => void;
  openResult: () => void;
}

/**
 * Once a payment may exist, its form leaves the stack, so that nothing can return to it and pay again.
 * A leave guard is not enough: navigation from another tab bypasses it.
 */
export function useReviewNavigation({
  navigation,
  route,
}: PaymentsScreenProps<'PaymentReview'>): ReviewNavigation {
  const { key } = route;
  const { paymentId } = route.params;

  return useMemo(() => {
    const params = { paymentId };
    return {
      openForm: () => navigation.popTo('PaymentForm', { sourcePaymentId: paymentId }),
      removeForm: () =>
        navigation.reset({ index: 1, routes: [LIST_ROUTE, { key, name: 'PaymentReview', params }] }),
      openList: () => navigation.reset({ index: 0, routes: [LIST_ROUTE] }),
      openResult: () =>
        navigation.reset({ index: 1, routes: [LIST_ROUTE, { name: 'PaymentResult', params }] }),
    };
  }, [navigation, key, paymentId]);
}
