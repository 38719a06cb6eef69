import { createHash } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

import { buildSync, type BuildOptions } from 'esbuild';

const SOURCE_DIRECTORY = 'pdf-viewer';
const OUTPUT_PATH = 'assets/generated/pdf_viewer.html';
const PDFJS_DIRECTORY = dirname(require.resolve('pdfjs-dist/package.json'));

/** Lists the files, matching `namePattern`, that pdf.js expects its host to serve. */
function listDataFiles(namePattern: RegExp): string[] {
  return ['standard_fonts', 'wasm'].flatMap((directoryName) => {
    const directory = join(PDFJS_DIRECTORY, directoryName);
    const fileNames = readdirSync(directory).filter((fileName) => namePattern.test(fileName));
    return fileNames.map((fileName) => join(directory, fileName));
  });
}

function bundleEntry(fileName: string, options: BuildOptions): string {
  const { outputFiles } = buildSync({
    ...options,
    entryPoints: [join(SOURCE_DIRECTORY, fileName)],
    bundle: true,
    minify: true,
    target: 'chrome110',
    logLevel: 'error',
    write: false,
  });
  return outputFiles.map(({ text }) => text).join('');
}

function buildPage(): string {
  const embeddedFiles = Object.fromEntries(
    listDataFiles(/\.(pfb|ttf|wasm)$/).map((path) => [basename(path), readFileSync(path, 'base64')]),
  );
  const script = bundleEntry('main.ts', { define: { EMBEDDED_FILES: JSON.stringify(embeddedFiles) } });
  const style = bundleEntry('viewer.css', { loader: { '.svg': 'dataurl', '.gif': 'dataurl' } });
  const licences = listDataFiles(/^LICENSE/).map((path) => `<!--\n${readFileSync(path, 'utf8')}\n-->\n`);

  // A replacement string would expand the `$` patterns in the bundles.
  const page = readFileSync(join(SOURCE_DIRECTORY, 'index.html'), 'utf8')
    .replace('SCRIPT_HASH', `sha256-${createHash('sha256').update(script).digest('base64')}`)
    .replace('<!-- STYLE -->', () => `<style>${style}</style>`)
    .replace('<!-- SCRIPT -->', () => `<script>${script}</script>`);
  return page + licences.join('');
}

mkdirSync(dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, buildPage());
