import { Platform } from 'react-native';

import { AndroidPdfView } from './AndroidPdfView';
import { IosPdfView } from './IosPdfView';
import { PdfView } from './PdfView';

jest.mock('react-native-webview', () => require('../../../test/fakeWebView'));

it('uses the PDF view of the current platform', () => {
  expect(PdfView).toBe({ ios: IosPdfView, android: AndroidPdfView }[Platform.OS]);
});
