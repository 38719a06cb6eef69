import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { BackHandler } from 'react-native';

import { OverlayHost } from '../components/modals/OverlayHost';
import { HeaderBannerContext } from '../contexts/HeaderBannerContext';
import { useAndroidBackButton } from '../hooks/useAndroidBackButton';
import { ExpiryBanner } from '../screens/auth/ExpiryBanner';
import { PasswordChangeScreen } from '../screens/auth/PasswordChangeScreen';
import { PinChangeScreen } from '../screens/auth/PinChangeScreen';
import { PinEntryScreen } from '../screens/auth/PinEntryScreen';
import { PinSetupScreen } from '../screens/auth/PinSetupScreen';
import { RecoveryScreen } from '../screens/auth/RecoveryScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import type { AuthStep } from '../store/selectors';
import type { AuthScreenProps, AuthStackParamList } from '../types/authNavigation';
import { STACK_SCREEN_OPTIONS } from './stackScreenOptions';
import { useNavigationTheme } from './useNavigationTheme';

const STEP_SCREENS: Record<AuthStep, ComponentType<AuthScreenProps<'AuthStep'>>> = {
  signIn: SignInScreen,
  pinEntry: PinEntryScreen,
  pinSetup: PinSetupScreen,
  passwordChange: PasswordChangeScreen,
  pinChange: PinChangeScreen,
};

const Stack = createNativeStackNavigator<AuthStackParamList>();

/** The sign-in steps have their own container, so that no navigation action can lead to the tabs. */
export function AuthNavigator({ step }: { step: AuthStep }): ReactElement {
  const navigationTheme = useNavigationTheme();
  const navigationRef = useNavigationContainerRef<AuthStackParamList>();

  // Keeps the press from reaching the hidden tabs.
  useAndroidBackButton(() => (navigationRef.canGoBack() ? navigationRef.goBack() : BackHandler.exitApp()));

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <HeaderBannerContext value={step !== 'signIn' && <ExpiryBanner />}>
        <OverlayHost>
          <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
            <Stack.Screen name="AuthStep" component={STEP_SCREENS[step]} options={{ title: 'Sign in' }} />
            <Stack.Screen name="Recovery" component={RecoveryScreen} />
          </Stack.Navigator>
        </OverlayHost>
      </HeaderBannerContext>
    </NavigationContainer>
  );
}
