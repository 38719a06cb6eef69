import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { DocumentsScreen } from '../screens/documents/DocumentsScreen';
import { DocumentViewerScreen } from '../screens/documents/DocumentViewerScreen';
import type { DocumentsStackParamList } from '../types/documentsNavigation';
import { STACK_SCREEN_OPTIONS } from './stackScreenOptions';

const Stack = createNativeStackNavigator<DocumentsStackParamList>();

export function DocumentsNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Documents" component={DocumentsScreen} />
      <Stack.Screen
        name="DocumentViewer"
        component={DocumentViewerScreen}
        // From iOS 26 a swipe anywhere goes back by default, which would conflict with panning a zoomed page.
        options={{ fullScreenGestureEnabled: false }}
      />
    </Stack.Navigator>
  );
}
