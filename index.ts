import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { getApiUrl } from './src/services/api/getApiUrl';
import { datePicker } from './src/services/device/datePicker';
import { files } from './src/services/device/files';
import { PdfView } from './src/services/device/PdfView';
import { screenPrivacy } from './src/services/device/screenPrivacy';
import { secureStorage } from './src/services/device/secureStorage';
import { setNativeAppearance } from './src/services/device/setNativeAppearance';

const apiUrl = getApiUrl(process.env.EXPO_PUBLIC_API_URL, __DEV__);
const adapters = { datePicker, files, PdfView, screenPrivacy, secureStorage, setNativeAppearance };

void SplashScreen.preventAutoHideAsync();
registerRootComponent(() => createElement(App, { apiUrl, adapters }));
