/** Removes the direction marks and zero-width spaces that copied text can carry. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(/\p{Cf}/gu, '');
}

/** Replaces the typographic punctuation of phone keyboards and invoices. */
export function normalizeReference(reference: string): string {
  return removeInvisibleCharacters(reference)
    .replace(/[‘’]/g, "'")
    .replace(/\p{Pd}/gu, '-')
    .replace(/\s/g, ' ')
    .trim();
}
