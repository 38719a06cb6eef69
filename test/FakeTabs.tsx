import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { Text, TextInput } from 'react-native';

import { Button } from '../src/components/common/Button';
import { HeaderInset } from '../src/components/common/HeaderInset';
import { QueryView } from '../src/components/common/QueryView';
import { useCachedDashboard } from '../src/hooks/useCachedQueries';
import { useSignOut } from '../src/hooks/useSignOut';

const Tab = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

function DashboardScreen({ navigation }) {
  return (
    <>
      <HeaderInset />
      <Text>Total wealth</Text>
      <QueryView query={useCachedDashboard()} skeleton={null}>
        {(dashboard) => <Text>{dashboard.totalValue}</Text>}
      </QueryView>
      <Button label="Open portfolio" onPress={() => navigation.navigate('Portfolio')} />
      <Button label="New payment" onPress={() => navigation.navigate('PaymentsTab')} />
      <Button label="Sign out" onPress={useSignOut()} />
    </>
  );
}

function DashboardStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Dashboard" component={DashboardScreen} />
      <Stack.Screen name="Portfolio">{() => <Text>Holdings</Text>}</Stack.Screen>
    </Stack.Navigator>
  );
}

function PaymentScreen() {
  const [reference, setReference] = useState('');
  return <TextInput accessibilityLabel="Reference" value={reference} onChangeText={setReference} />;
}

/** Tabs with one cached figure, one stack and one form, so that session tests depend on no feature. */
export function FakeTabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={() => null}>
      <Tab.Screen name="DashboardTab" component={DashboardStack} />
      <Tab.Screen name="PaymentsTab" component={PaymentScreen} />
    </Tab.Navigator>
  );
}
