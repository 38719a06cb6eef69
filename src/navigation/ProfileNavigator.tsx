import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { TitleHeader } from '../components/common/TitleHeader';
import type { ProfileStackParamList } from '../types/profileNavigation';
import { STACK_SCREEN_OPTIONS } from './stackScreenOptions';

const Stack = createNativeStackNavigator<ProfileStackParamList>();

export function ProfileNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Profile">{() => <TitleHeader title="Profile" />}</Stack.Screen>
    </Stack.Navigator>
  );
}
