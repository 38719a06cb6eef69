import { normalizeLine } from '../../text/pastedText.js';

export function normalizeTitle(title: string): string {
  return normalizeLine(title.replaceAll(/\p{Control}/gu, ' '));
}

/** Removes from a normalised `title` the characters that file systems reserve. */
export function createPdfFileName(title: string): string {
  const baseName = title
    .replaceAll(/[/\\]/g, '-')
    .replaceAll(/["*:<>?|]/g, '')
    .replaceAll(/^[. ]+|[. ]+$/g, '');
  return `${baseName || 'Document'}.pdf`;
}
