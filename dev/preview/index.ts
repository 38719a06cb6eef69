import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { BackHandler } from 'react-native';

import { App } from '../../src/App';
import type { DeviceAdapters } from '../../src/types/device';
import { getPreviewApiUrl } from './getPreviewApiUrl';
import { PhoneFrame } from './PhoneFrame';
import { previewDatePicker } from './previewDatePicker';
import { previewFiles } from './previewFiles';
import { PreviewPdfView } from './PreviewPdfView';
import { previewSecureStorage } from './previewSecureStorage';

const MAX_PHONE_WIDTH = 600;

const apiUrl = getPreviewApiUrl();
const adapters: DeviceAdapters = {
  datePicker: previewDatePicker,
  files: previewFiles,
  PdfView: PreviewPdfView,
  // A browser has no app switcher.
  screenPrivacy: { enableProtection: () => Promise.resolve() },
  secureStorage: previewSecureStorage,
  setNativeAppearance: () => undefined,
};

// A browser has no hardware back button, and react-native-web logs an error when react-native-modal subscribes.
BackHandler.addEventListener = () => ({ remove: () => undefined });

const isDesktopWindow = window.innerWidth > MAX_PHONE_WIDTH;
registerRootComponent(isDesktopWindow ? PhoneFrame : () => createElement(App, { apiUrl, adapters }));
