import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { screenPrivacy } from './screenPrivacy';

jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

it('blurs the app switcher fully on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await screenPrivacy.enableProtection();

  expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
});

it('secures the window on Android, where the blur is unavailable', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(enableAppSwitcherProtectionAsync).mockRejectedValueOnce(new Error('unavailable on Android'));

  await screenPrivacy.enableProtection();

  expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(1);
});
