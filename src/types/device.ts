import type { Appearance } from './appearance';
import type { DatePickerAdapter } from './datePicker';
import type { FileAdapter } from './files';
import type { PdfViewAdapter } from './pdfView';
import type { KeyValueStorage } from './storage';

export interface ScreenPrivacyAdapter {
  /** Hides the app's content from the app switcher. The app calls it each time it mounts. */
  enableProtection: () => Promise<void>;
}

/** The capabilities that a browser lacks. Each entry point passes its own to the app. */
export interface DeviceAdapters {
  datePicker: DatePickerAdapter;
  files: FileAdapter;
  PdfView: PdfViewAdapter;
  screenPrivacy: ScreenPrivacyAdapter;
  secureStorage: KeyValueStorage;
  /** Themes what the system draws for the app, such as the date dialog and scroll indicators. */
  setNativeAppearance: (appearance: Appearance) => void;
}
