/** Control characters, and the marks that reverse the direction of text. */
const INVISIBLE_CHARACTERS = /[\p{Control}\p{Bidi_Control}]/gu;

/** Reduces `title` to one line of visible text. */
export function normalizeTitle(title: string): string {
  return title.normalize().replaceAll(INVISIBLE_CHARACTERS, ' ').replaceAll(/\s+/g, ' ').trim();
}

/** Removes from a normalised `title` the characters that file systems reserve. */
export function createPdfFileName(title: string): string {
  const baseName = title
    .replaceAll(/[/\\]/g, '-')
    .replaceAll(/["*:<>?|]/g, '')
    .replaceAll(/^[. ]+|[. ]+$/g, '');
  return `${baseName || 'Document'}.pdf`;
}
