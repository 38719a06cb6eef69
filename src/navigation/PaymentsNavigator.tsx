import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { BeneficiariesScreen } from '../screens/payments/beneficiaries/BeneficiariesScreen';
import { BeneficiaryFormScreen } from '../screens/payments/beneficiaries/BeneficiaryFormScreen';
import { PaymentDetailScreen } from '../screens/payments/detail/PaymentDetailScreen';
import { PaymentFormScreen } from '../screens/payments/form/PaymentFormScreen';
import { PaymentsScreen } from '../screens/payments/list/PaymentsScreen';
import { PaymentResultScreen } from '../screens/payments/result/PaymentResultScreen';
import { PaymentReviewScreen } from '../screens/payments/review/PaymentReviewScreen';
import type { PaymentsStackParamList } from '../types/paymentsNavigation';
import { STACK_SCREEN_OPTIONS } from './stackScreenOptions';

const Stack = createNativeStackNavigator<PaymentsStackParamList>();

export function PaymentsNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Payments" component={PaymentsScreen} />
      <Stack.Screen name="PaymentDetail" component={PaymentDetailScreen} />
      <Stack.Screen name="PaymentForm" component={PaymentFormScreen} />
      <Stack.Screen name="PaymentReview" component={PaymentReviewScreen} />
      <Stack.Screen name="PaymentResult" component={PaymentResultScreen} />
      <Stack.Screen name="Beneficiaries" component={BeneficiariesScreen} />
      <Stack.Screen name="BeneficiaryForm" component={BeneficiaryFormScreen} />
    </Stack.Navigator>
  );
}
