import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '../../src/App';
import type { DeviceAdapters } from '../../src/types/device';
import { getPreviewApiUrl } from './getPreviewApiUrl';
import { previewDatePicker } from './previewDatePicker';
import { previewFiles } from './previewFiles';
import { PreviewPdfView } from './PreviewPdfView';
import { previewSecureStorage } from './previewSecureStorage';

const apiUrl = getPreviewApiUrl();
const adapters: DeviceAdapters = {
  datePicker: previewDatePicker,
  files: previewFiles,
  PdfView: PreviewPdfView,
  // A browser has no app switcher.
  screenPrivacy: { enableProtection: () => Promise.resolve() },
  secureStorage: previewSecureStorage,
};

registerRootComponent(() => createElement(App, { apiUrl, adapters }));
