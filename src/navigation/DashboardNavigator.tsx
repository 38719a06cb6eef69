import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { PerformanceScreen } from '../screens/dashboard/PerformanceScreen';
import { HoldingDetailScreen } from '../screens/portfolio/HoldingDetailScreen';
import { MaturitiesScreen } from '../screens/portfolio/MaturitiesScreen';
import { PortfolioDetailScreen } from '../screens/portfolio/PortfolioDetailScreen';
import type { DashboardStackParamList } from '../types/dashboardNavigation';
import { STACK_SCREEN_OPTIONS } from './stackScreenOptions';

// From iOS 26 a swipe anywhere goes back, which would compete with a drag on a chart. The edge swipe remains.
const SCREEN_OPTIONS = { ...STACK_SCREEN_OPTIONS, fullScreenGestureEnabled: false };

const Stack = createNativeStackNavigator<DashboardStackParamList>();

export function DashboardNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Dashboard" component={DashboardScreen} />
      <Stack.Screen name="Performance" component={PerformanceScreen} />
      <Stack.Screen name="Maturities" component={MaturitiesScreen} />
      <Stack.Screen name="PortfolioDetail" component={PortfolioDetailScreen} />
      <Stack.Screen name="HoldingDetail" component={HoldingDetailScreen} />
    </Stack.Navigator>
  );
}
