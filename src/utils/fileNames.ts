import type { FileType } from '../types/files';

/** A file name holds 255 bytes, and a character takes up to 4. */
const MAX_BASE_NAME_LENGTH = 60;

/** Android parses a file's URI with java.net.URI, which also refuses characters such as `[`, `^` and `{`. */
const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N}.,()&'’£€$_–-]+/gu;

/** Converts any title to a readable file name that is valid on both platforms and in a recipient's. */
export function createFileName(title: string, fileType: FileType): string {
  const safeTitle = title.replace(/[/\\]/g, '-').replace(UNSAFE_CHARACTERS, ' ');
  const baseName = [...safeTitle]
    .slice(0, MAX_BASE_NAME_LENGTH)
    .join('')
    .replace(/^[-. ]+|[-. ]+$/g, '');
  return `${baseName || 'Document'}.${fileType}`;
}
