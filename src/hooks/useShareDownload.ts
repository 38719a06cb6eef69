import { useState } from 'react';

import { showErrorMessage } from '../components/modals/flashMessages';
import { useFileDownload, type FileRequest } from './useFileDownload';
import { useShareFile } from './useShareFile';

interface DownloadSharing {
  shareDownload: (request: FileRequest) => Promise<void>;
  isSharing: boolean;
}

/**
 * Downloads an API path and opens the share sheet, or shows why it could not. The file lasts until the caller
 * unmounts, because an Android app may read it after the sheet has closed.
 */
export function useShareDownload(): DownloadSharing {
  const downloadFile = useFileDownload();
  const { shareFile, isSharing } = useShareFile();
  const [isDownloading, setIsDownloading] = useState(false);

  async function shareDownload(request: FileRequest): Promise<void> {
    setIsDownloading(true);
    const result = await downloadFile(request);
    setIsDownloading(false);
    if (result.status === 'saved') await shareFile(result.fileUri, request.fileType);
    else if (result.code !== 'cancelled') showErrorMessage(result.message);
  }

  return { shareDownload, isSharing: isDownloading || isSharing };
}
