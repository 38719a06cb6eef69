import { randomBytes } from 'node:crypto';
import { runInNewContext } from 'node:vm';

import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Asset } from 'expo-asset';

import { webViewCommands } from '../../../test/fakeWebView';
import { AndroidPdfView } from './AndroidPdfView';
import { files } from './files';

jest.mock('react-native-webview', () => require('../../../test/fakeWebView'));

const PAGE_URI = 'file:///cache/ExponentAsset-1.html';

const listeners = { onOpen: jest.fn(), onError: jest.fn(), onActivity: jest.fn() };
const downloadAsync = jest.fn();

function renderPdfView(bytes = Buffer.from('%PDF-1.7')) {
  render(
    <AndroidPdfView fileUri={files.writeFile('Statement.pdf', Uint8Array.from(bytes))} {...listeners} />,
  );
  return screen.findByTestId('web-view');
}

function postPageMessage(webView, data) {
  return act(async () => fireEvent(webView, 'message', { nativeEvent: { data } }));
}

/** Runs the injected scripts as the page would, and returns the bytes that it was asked to open. */
function runInjectedScripts() {
  const chunks = [];
  let openedBytes;
  const page = {
    appendChunk: (base64) => chunks.push(Buffer.from(base64, 'base64')),
    openDocument: () => (openedBytes = Buffer.concat(chunks)),
  };
  for (const [script] of webViewCommands.injectJavaScript.mock.calls) runInNewContext(script, page);
  return openedBytes;
}

beforeEach(() => {
  downloadAsync.mockResolvedValue({ localUri: PAGE_URI });
  jest.spyOn(Asset, 'fromModule').mockReturnValue({ downloadAsync });
});

describe('AndroidPdfView', () => {
  it('loads the bundled page from a local file', async () => {
    const webView = await renderPdfView();

    expect(webView).toHaveProp('source', { uri: PAGE_URI });
  });

  it('sends nothing before the page is ready', async () => {
    await renderPdfView();

    expect(webViewCommands.injectJavaScript).not.toHaveBeenCalled();
  });

  it('sends every byte of a file that takes several chunks', async () => {
    const bytes = randomBytes(1_600_001);
    const webView = await renderPdfView(bytes);

    await postPageMessage(webView, 'ready');

    expect(bytes.equals(runInjectedScripts())).toBe(true);
  });

  it.each([
    ['opened', 'onOpen'],
    ['failed', 'onError'],
    ['activity', 'onActivity'],
  ])('passes the message "%s" to %s', async (message, listenerName) => {
    const webView = await renderPdfView();

    await postPageMessage(webView, message);

    expect(listeners[listenerName]).toHaveBeenCalledTimes(1);
  });

  it('reports an error when the file has been deleted', async () => {
    const webView = await renderPdfView();
    files.deleteAllFiles();

    await postPageMessage(webView, 'ready');

    expect(listeners.onError).toHaveBeenCalledTimes(1);
  });

  it('reports an error when the page cannot be unpacked', async () => {
    downloadAsync.mockRejectedValue(new Error('ENOSPC'));

    render(<AndroidPdfView fileUri="file:///cache/Statement.pdf" {...listeners} />);

    await waitFor(() => expect(listeners.onError).toHaveBeenCalledTimes(1));
  });

  it('reports an error when the render process ends', async () => {
    const webView = await renderPdfView();

    fireEvent(webView, 'renderProcessGone');

    expect(listeners.onError).toHaveBeenCalledTimes(1);
  });

  it.each(['https://example.com/', 'file:///cache/other.pdf', 'tel:123'])(
    'refuses to navigate to %s',
    async (url) => {
      const webView = await renderPdfView();

      expect(webView.props.onShouldStartLoadWithRequest({ url })).toBe(false);
    },
  );
});
