import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { TitleHeader } from '../components/common/TitleHeader';
import type { DocumentsStackParamList } from '../types/documentsNavigation';
import { STACK_SCREEN_OPTIONS } from './stackScreenOptions';

const Stack = createNativeStackNavigator<DocumentsStackParamList>();

export function DocumentsNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Documents">{() => <TitleHeader title="Documents" />}</Stack.Screen>
    </Stack.Navigator>
  );
}
