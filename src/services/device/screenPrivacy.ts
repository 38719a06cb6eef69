import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenPrivacyAdapter } from '../../types/device';

const MAX_BLUR_INTENSITY = 1;

let securedWindowCount = 0;

/** Android has no blur. Its secure window flag blanks the app switcher's card and blocks screenshots. */
function secureAndroidWindow(): Promise<void> {
  // A recreated activity has a new window but the same JavaScript runtime, where a repeated key is ignored.
  securedWindowCount += 1;
  return preventScreenCaptureAsync(`window-${securedWindowCount}`);
}

export const screenPrivacy: ScreenPrivacyAdapter = {
  enableProtection: () =>
    Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY) : secureAndroidWindow(),
};
