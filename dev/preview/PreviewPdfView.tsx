import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';

import { handlePageMessage, loadPageUri } from '../../src/services/device/pdfViewerPage';
import type { PdfPageCommands, PdfViewProps } from '../../src/types/pdfView';

/** Defines the object that react-native-webview injects into a page. */
const BRIDGE_SCRIPT =
  '<script>window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message) };</script>';

async function loadPageHtml(): Promise<string> {
  const response = await fetch(await loadPageUri());
  return (await response.text()).replace('<head>', `<head>${BRIDGE_SCRIPT}`);
}

async function readBase64(fileUri: string): Promise<string> {
  const response = await fetch(fileUri);
  const bytes = new Uint8Array(await response.arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

/** Runs Android's pdf.js page in an iframe. */
export function PreviewPdfView({ fileUri, ...listeners }: PdfViewProps): ReactElement | null {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [pageHtml, setPageHtml] = useState<string | null>(null);

  const reportError = useEffectEvent(listeners.onError);
  const handleMessage = useEffectEvent(({ source, data }: MessageEvent<string>) => {
    if (source === null || source !== frameRef.current?.contentWindow) return;
    const commands = source as Window & PdfPageCommands;
    handlePageMessage(data, { ...listeners, commands, readBase64: () => readBase64(fileUri) });
  });

  useEffect(() => {
    window.addEventListener('message', handleMessage);
    loadPageHtml().then(setPageHtml, () => reportError());
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  if (pageHtml === null) return null;
  return <iframe ref={frameRef} title="Document pages" srcDoc={pageHtml} style={{ flex: 1, border: 0 }} />;
}
