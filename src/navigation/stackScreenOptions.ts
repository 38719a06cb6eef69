import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/** Screens draw their own headers, which hold the gradient and the offline banner. */
export const STACK_SCREEN_OPTIONS: NativeStackNavigationOptions = { headerShown: false };
