import { Platform } from 'react-native';

import { screenPrivacy } from './screenPrivacy';

let mockWindow;

jest.mock('expo-screen-capture', () => {
  const activeKeys = new Set();
  return {
    async enableAppSwitcherProtectionAsync(blurIntensity) {
      if (require('react-native').Platform.OS !== 'ios') throw new Error('the blur is available on iOS only');
      mockWindow.blurIntensity = blurIntensity;
    },
    // The library calls the native module only for a key that it has not seen.
    async preventScreenCaptureAsync(key = 'default') {
      if (!activeKeys.has(key)) mockWindow.isSecure = true;
      activeKeys.add(key);
    },
  };
});

const PROTECTED_WINDOW = Platform.select({ ios: { blurIntensity: 1 }, android: { isSecure: true } });

beforeEach(() => {
  mockWindow = {};
});

it('blurs the window on iOS and secures it on Android', async () => {
  await screenPrivacy.enableProtection();

  expect(mockWindow).toEqual(PROTECTED_WINDOW);
});

it('protects a window that replaces the first', async () => {
  await screenPrivacy.enableProtection();
  mockWindow = {};

  await screenPrivacy.enableProtection();

  expect(mockWindow).toEqual(PROTECTED_WINDOW);
});
