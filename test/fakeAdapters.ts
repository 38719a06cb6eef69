import type { DeviceAdapters } from '../src/types/device';
import { fakeDatePicker } from './fakeDatePicker';
import { createFakeFiles } from './fakeFiles';
import { FakePdfView } from './FakePdfView';
import { createFakeSecureStorage } from './fakeSecureStorage';

export function createFakeAdapters() {
  return {
    datePicker: fakeDatePicker,
    files: createFakeFiles(),
    PdfView: FakePdfView,
    screenPrivacy: { enableProtection: jest.fn(() => Promise.resolve()) },
    secureStorage: createFakeSecureStorage(),
    setNativeAppearance: jest.fn(),
  } satisfies DeviceAdapters;
}
