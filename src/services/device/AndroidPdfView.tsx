import { File } from 'expo-file-system';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';

import type { PdfViewProps } from '../../types/pdfView';
import { handlePageMessage, loadPageUri } from './pdfViewerPage';

/** Android's WebView cannot display a PDF, so it runs the bundled pdf.js page and is sent the file's bytes. */
export function AndroidPdfView({ fileUri, ...listeners }: PdfViewProps): ReactElement | null {
  const webViewRef = useRef<WebView>(null);
  const [pageUri, setPageUri] = useState<string | null>(null);
  const reportError = useEffectEvent(listeners.onError);

  useEffect(() => {
    loadPageUri().then(setPageUri, () => reportError());
  }, []);

  function handleMessage({ nativeEvent }: WebViewMessageEvent): void {
    handlePageMessage(nativeEvent.data, {
      ...listeners,
      readBase64: () => new File(fileUri).base64(),
      commands: {
        appendChunk: (base64) =>
          webViewRef.current?.injectJavaScript(`appendChunk(${JSON.stringify(base64)});`),
        openDocument: () => webViewRef.current?.injectJavaScript('openDocument();'),
      },
    });
  }

  if (pageUri === null) return null;
  return (
    <WebView
      ref={webViewRef}
      source={{ uri: pageUri }}
      allowFileAccess
      // A URL outside the whitelist would open in another app.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === pageUri}
      // The page zooms itself, and the system font scale would misalign its text layer.
      setBuiltInZoomControls={false}
      textZoom={100}
      overScrollMode="never"
      onMessage={handleMessage}
      onError={listeners.onError}
      onRenderProcessGone={listeners.onError}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
