import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenPrivacyAdapter } from '../../types/device';

const MAX_BLUR_INTENSITY = 1;

export const screenPrivacy: ScreenPrivacyAdapter = {
  // Android has no blur. Its secure window flag blanks the app switcher's card and blocks screenshots.
  enableProtection: () =>
    Platform.OS === 'ios'
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : preventScreenCaptureAsync(),
};
