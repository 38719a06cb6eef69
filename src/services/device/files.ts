import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync, type SharingOptions } from 'expo-sharing';

import type { FileAdapter, FileType } from '../../types/files';

const DOWNLOAD_DIRECTORY_NAME = 'downloads';

const SHARING_OPTIONS: Record<FileType, SharingOptions> = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

let fileCount = 0;

function deleteDirectory(directory: Directory): void {
  try {
    directory.delete();
  } catch {
    // The directory is already gone, or the deletion at the next launch removes it.
  }
}

export const files: FileAdapter = {
  writeFile(fileName, bytes) {
    fileCount += 1;
    // A directory per file lets two files have the same name.
    const file = new File(Paths.cache, DOWNLOAD_DIRECTORY_NAME, String(fileCount), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    return file.uri;
  },
  shareFile: (fileUri, fileType) => shareAsync(fileUri, SHARING_OPTIONS[fileType]),
  deleteFile: (fileUri) => deleteDirectory(new File(fileUri).parentDirectory),
  deleteAllFiles: () => deleteDirectory(new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME)),
};
