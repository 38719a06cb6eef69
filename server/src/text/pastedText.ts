/** Direction controls, which can reorder what a reader sees, the soft hyphen and the zero-width spaces. */
const INVISIBLE_CHARACTERS = /[\p{Bidi_Control}\u00AD\u200B\u2060\uFEFF]/gu;

export function removeInvisibleCharacters(text: string): string {
  return text.replaceAll(INVISIBLE_CHARACTERS, '');
}

/** Reduces `text` to one line with single spaces, so that two texts that look the same are equal. */
export function normalizeLine(text: string): string {
  return removeInvisibleCharacters(text).normalize('NFC').replaceAll(/\s+/g, ' ').trim();
}
