import type { FileAdapter } from '../../src/types/files';

const fileNameByUri = new Map<string, string>();

function deleteFile(fileUri: string): void {
  URL.revokeObjectURL(fileUri);
  fileNameByUri.delete(fileUri);
}

/** Keeps files in memory as blobs. Sharing saves the file through the browser. */
export const previewFiles: FileAdapter = {
  writeFile(fileName, bytes) {
    const fileUri = URL.createObjectURL(new Blob([bytes.slice()]));
    fileNameByUri.set(fileUri, fileName);
    return fileUri;
  },
  async shareFile(fileUri) {
    const fileName = fileNameByUri.get(fileUri);
    if (fileName === undefined) throw new Error(`fileUri=${fileUri} does not exist`);
    Object.assign(document.createElement('a'), { href: fileUri, download: fileName }).click();
  },
  deleteFile,
  deleteAllFiles: () => [...fileNameByUri.keys()].forEach(deleteFile),
};
