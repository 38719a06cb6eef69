import { readFileSync } from 'node:fs';

import anyAscii from 'any-ascii';
import { create as parseFont, type Font } from 'fontkit';

/** Parsing takes most of a document's rendering time, so all documents share the result. */
function loadFont(fileName: string): Font {
  const font = parseFont(
    readFileSync(new URL(`../../../../assets/fonts/${fileName}`, import.meta.url)),
  ) as Font;
  // fontkit caches a glyph with the code points of its first use. A "Z" first met as a component of "Ż" would
  // have none, and could not be searched or copied in later documents.
  for (const codePoint of font.characterSet) font.glyphForCodePoint(codePoint);
  return font;
}

// The fonts built into PDF cover Latin-1 only. Inter also covers extended Latin, Greek and Cyrillic.
export const TEXT_FONT = loadFont('Inter-Regular.ttf');
export const HEADLINE_FONT = loadFont('SourceSerif4-SemiBold.ttf');

/** Replaces each character that TEXT_FONT would print as an empty box with its Latin transliteration. */
export function transliterateUnsupportedText(text: string): string {
  return text.replaceAll(/./gu, (character) =>
    TEXT_FONT.hasGlyphForCodePoint(character.codePointAt(0) ?? 0) ? character : anyAscii(character),
  );
}
