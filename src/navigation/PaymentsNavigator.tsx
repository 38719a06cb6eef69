import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { TitleHeader } from '../components/common/TitleHeader';
import type { PaymentsStackParamList } from '../types/paymentsNavigation';
import { STACK_SCREEN_OPTIONS } from './stackScreenOptions';

const Stack = createNativeStackNavigator<PaymentsStackParamList>();

export function PaymentsNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Payments">{() => <TitleHeader title="Payments" />}</Stack.Screen>
    </Stack.Navigator>
  );
}
