/** An in-memory file adapter that, like Android's, refuses a missing file and a concurrent share. */
export function createFakeFiles() {
  const filesByUri = new Map();
  const sharedFiles = [];
  let fileCount = 0;
  let isSharing = false;

  return {
    sharedFiles,
    listFiles: () => [...filesByUri.values()],
    writeFile(fileName, bytes) {
      fileCount += 1;
      const fileUri = `file:///cache/${fileCount}/${encodeURIComponent(fileName)}`;
      filesByUri.set(fileUri, { fileName, text: Buffer.from(bytes).toString() });
      return fileUri;
    },
    async shareFile(fileUri, fileType) {
      if (isSharing) throw new Error('another share is in progress');
      if (!filesByUri.has(fileUri)) throw new Error(`fileUri=${fileUri} does not exist`);
      isSharing = true;
      sharedFiles.push({ ...filesByUri.get(fileUri), fileType });
      await Promise.resolve();
      isSharing = false;
    },
    deleteFile: (fileUri) => void filesByUri.delete(fileUri),
    deleteAllFiles: () => filesByUri.clear(),
  };
}
