import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { PdfViewProps } from '../../types/pdfView';

/** WKWebView displays a PDF file itself, with pinch zoom, a page counter and VoiceOver support. */
export function IosPdfView({ fileUri, onOpen, onError, onActivity }: PdfViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);

  return (
    <WebView
      ref={webViewRef}
      source={{ uri: fileUri }}
      incognito
      // A URL outside the whitelist would open in another app.
      originWhitelist={['*']}
      // WebKit re-encodes the file's URL, so it may differ from fileUri.
      onShouldStartLoadWithRequest={({ url, navigationType }) =>
        url.startsWith('file://') && navigationType !== 'click'
      }
      allowsLinkPreview={false}
      decelerationRate="normal"
      onLoad={onOpen}
      onError={onError}
      onScroll={onActivity}
      // iOS ends the web content process of a background app when memory is short.
      onContentProcessDidTerminate={() => webViewRef.current?.reload()}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
