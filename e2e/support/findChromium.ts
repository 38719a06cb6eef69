import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  const candidatePaths = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => join(directory, name)),
  );
  const chromiumPath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!chromiumPath) throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.');
  return chromiumPath;
}
