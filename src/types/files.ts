export type FileType = 'pdf' | 'csv';

/** Downloaded files, which are kept only while a screen needs them. */
export interface FileAdapter {
  /** Returns the URI of a new file. Two files may have the same `fileName`. */
  writeFile: (fileName: string, bytes: Uint8Array) => string;
  /** Resolves when the share sheet closes. Android rejects a call while another is pending. */
  shareFile: (fileUri: string, fileType: FileType) => Promise<void>;
  deleteFile: (fileUri: string) => void;
  deleteAllFiles: () => void;
}
