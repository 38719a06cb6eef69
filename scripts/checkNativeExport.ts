import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { listBundleViolations, type Bundle } from './listBundleViolations';

const EXPORT_DIRECTORY = 'dist/native';

function readBundle(platform: string): Bundle {
  const { fileMetadata } = JSON.parse(readFileSync(join(EXPORT_DIRECTORY, 'metadata.json'), 'utf8'));
  const bundlePath = join(EXPORT_DIRECTORY, fileMetadata[platform].bundle);
  const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return { sizeBytes: statSync(bundlePath).size, sourcePaths: sourceMap.sources };
}

for (const platform of ['ios', 'android']) {
  const bundle = readBundle(platform);
  console.log(`${platform}: ${bundle.sizeBytes} bytes`);
  for (const violation of listBundleViolations(bundle)) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
