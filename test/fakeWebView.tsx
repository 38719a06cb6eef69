import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const webViewCommands = { injectJavaScript: jest.fn(), reload: jest.fn() };

/** Replaces react-native-webview. Tests find it by the ID `web-view`, and fire its events. */
export function WebView({ ref, ...props }) {
  useImperativeHandle(ref, () => webViewCommands);
  return <View testID="web-view" {...props} />;
}
