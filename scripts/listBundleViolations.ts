import { parse } from 'node:path';

import { FONTS } from '../src/constants/typography';

const MAX_BUNDLE_BYTES = 5_000_000;
const NON_RELEASE_PATH_PATTERN = /^\/(dev|e2e|server|test)\//;
const FONT_PATH_PATTERN = /\.(otf|ttf)$/;
const USED_FONT_NAMES = new Set<string>([...Object.values(FONTS), 'Ionicons']);

export interface Bundle {
  sizeBytes: number;
  /** The modules and assets in the bundle, as paths from the project root such as `/src/App.tsx`. */
  sourcePaths: string[];
}

function isUnusedFont(path: string): boolean {
  return FONT_PATH_PATTERN.test(path) && !USED_FONT_NAMES.has(parse(path).name);
}

/** Returns a message for each reason that the bundle may not be released. */
export function listBundleViolations({ sizeBytes, sourcePaths }: Bundle): string[] {
  const violations: string[] = [];
  if (sizeBytes > MAX_BUNDLE_BYTES) violations.push(`sizeBytes=${sizeBytes} exceeds ${MAX_BUNDLE_BYTES}`);
  for (const path of sourcePaths) {
    if (NON_RELEASE_PATH_PATTERN.test(path)) violations.push(`path=${path} is not release code`);
    if (isUnusedFont(path)) violations.push(`path=${path} is a font that the app does not use`);
  }
  return violations;
}
