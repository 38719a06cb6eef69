import { useState, type ReactElement } from 'react';

import { BackHeader } from '../../../components/common/BackHeader';
import { QueryView } from '../../../components/common/QueryView';
import { Screen } from '../../../components/common/Screen';
import { StateView } from '../../../components/common/StateView';
import type { PaymentsScreenProps } from '../../../types/mainTabNavigation';
import { PaymentForm } from './PaymentForm';
import { PaymentFormSkeleton } from './PaymentFormSkeleton';
import { usePaymentFormData } from './usePaymentFormData';

export function PaymentFormScreen({ navigation, route }: PaymentsScreenProps<'PaymentForm'>): ReactElement {
  // Navigating back to an open form replaces its parameters, but not its values.
  const [sourcePaymentId] = useState(route.params?.sourcePaymentId);
  const query = usePaymentFormData(sourcePaymentId);

  function openReview(paymentId: string): void {
    // The client may have discarded the form while the draft was being created.
    if (navigation.isFocused()) navigation.navigate('PaymentReview', { paymentId });
  }

  return (
    <Screen>
      <BackHeader title="New payment" onBack={navigation.goBack} />
      <QueryView query={query} skeleton={<PaymentFormSkeleton />} errorTitle="We couldn’t start your payment">
        {(formData) =>
          formData.accounts.length === 0 ? (
            <StateView
              kind="empty"
              icon="wallet-outline"
              title="No cash accounts"
              message="Payments are made from a cash account. Your relationship manager can open one for you."
              action={{ label: 'Back to payments', onPress: navigation.goBack }}
            />
          ) : (
            <PaymentForm formData={formData} onDraftCreated={openReview} />
          )
        }
      </QueryView>
    </Screen>
  );
}
