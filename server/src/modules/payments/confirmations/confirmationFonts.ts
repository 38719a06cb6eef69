import { readFileSync } from 'node:fs';

import anyAscii from 'any-ascii';
import { create as parseFont, type Font } from 'fontkit';

function readFont(fileName: string): Buffer {
  return readFileSync(new URL(`../../../../assets/fonts/${fileName}`, import.meta.url));
}

// The fonts built into PDF cover Latin-1 only. Inter also covers extended Latin, Greek and Cyrillic.
export const TEXT_FONT = readFont('Inter-Regular.ttf');
export const HEADLINE_FONT = readFont('SourceSerif4-SemiBold.ttf');

const supportedCodePoints = new Set((parseFont(TEXT_FONT) as Font).characterSet);

/** Replaces each character that TEXT_FONT would print as an empty box with its Latin transliteration. */
export function transliterateUnsupportedText(text: string): string {
  return text.replaceAll(/./gu, (character) =>
    supportedCodePoints.has(character.codePointAt(0) ?? 0) ? character : anyAscii(character),
  );
}
