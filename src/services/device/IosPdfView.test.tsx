import { fireEvent, render, screen } from '@testing-library/react-native';

import { webViewCommands } from '../../../test/fakeWebView';
import { IosPdfView } from './IosPdfView';

jest.mock('react-native-webview', () => require('../../../test/fakeWebView'));

const FILE_URI = 'file:///cache/downloads/1/Nestl%C3%A9.pdf';

const listeners = { onOpen: jest.fn(), onError: jest.fn(), onActivity: jest.fn() };

function renderPdfView() {
  render(<IosPdfView fileUri={FILE_URI} {...listeners} />);
  return screen.getByTestId('web-view');
}

describe('IosPdfView', () => {
  it('loads the file itself', () => {
    expect(renderPdfView()).toHaveProp('source', { uri: FILE_URI });
  });

  it.each([
    ['load', 'onOpen'],
    ['error', 'onError'],
    ['scroll', 'onActivity'],
  ])('passes the event "%s" to %s', (eventName, listenerName) => {
    fireEvent(renderPdfView(), eventName);

    expect(listeners[listenerName]).toHaveBeenCalledTimes(1);
  });

  it('allows the file after WebKit has decomposed the accents in its URL', () => {
    const request = { url: 'file:///cache/downloads/1/Nestle%CC%81.pdf', navigationType: 'other' };

    expect(renderPdfView().props.onShouldStartLoadWithRequest(request)).toBe(true);
  });

  it.each([
    ['https://example.com/', 'click'],
    ['https://example.com/', 'other'],
    ['file:///cache/other.pdf', 'click'],
  ])('refuses to navigate to %s on "%s"', (url, navigationType) => {
    expect(renderPdfView().props.onShouldStartLoadWithRequest({ url, navigationType })).toBe(false);
  });

  it('reloads after iOS has ended the content process', () => {
    fireEvent(renderPdfView(), 'contentProcessDidTerminate');

    expect(webViewCommands.reload).toHaveBeenCalledTimes(1);
  });
});
