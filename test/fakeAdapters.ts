import type { DeviceAdapters } from '../src/types/device';
import { fakeDatePicker } from './fakeDatePicker';
import { createFakeSecureStorage } from './fakeSecureStorage';

export function createFakeAdapters() {
  return {
    datePicker: fakeDatePicker,
    screenPrivacy: { enableProtection: jest.fn(() => Promise.resolve()) },
    secureStorage: createFakeSecureStorage(),
  } satisfies DeviceAdapters;
}
