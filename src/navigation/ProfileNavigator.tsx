import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ChangePasswordScreen } from '../screens/profile/ChangePasswordScreen';
import { ChangePinScreen } from '../screens/profile/ChangePinScreen';
import { LegalNoticeScreen } from '../screens/profile/LegalNoticeScreen';
import { LegalNoticesScreen } from '../screens/profile/LegalNoticesScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { SecurityActivityScreen } from '../screens/profile/SecurityActivityScreen';
import type { ProfileStackParamList } from '../types/profileNavigation';
import { STACK_SCREEN_OPTIONS } from './stackScreenOptions';

const Stack = createNativeStackNavigator<ProfileStackParamList>();

export function ProfileNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="ChangePin" component={ChangePinScreen} />
      <Stack.Screen name="SecurityActivity" component={SecurityActivityScreen} />
      <Stack.Screen name="LegalNotices" component={LegalNoticesScreen} />
      <Stack.Screen name="LegalNotice" component={LegalNoticeScreen} />
    </Stack.Navigator>
  );
}
