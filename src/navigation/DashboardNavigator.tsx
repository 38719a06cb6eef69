import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { TitleHeader } from '../components/common/TitleHeader';
import type { DashboardStackParamList } from '../types/dashboardNavigation';
import { STACK_SCREEN_OPTIONS } from './stackScreenOptions';

const Stack = createNativeStackNavigator<DashboardStackParamList>();

export function DashboardNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Dashboard">{() => <TitleHeader title="Dashboard" />}</Stack.Screen>
    </Stack.Navigator>
  );
}
