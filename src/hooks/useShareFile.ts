import { useState } from 'react';

import { showErrorMessage } from '../components/modals/flashMessages';
import { useDevice } from '../contexts/DeviceContext';
import type { FileAdapter, FileType } from '../types/files';

/** The caller disables its button while `isSharing`, because Android refuses a second share sheet. */
export function useShareFile(): { shareFile: FileAdapter['shareFile']; isSharing: boolean } {
  const { files } = useDevice();
  const [isSharing, setIsSharing] = useState(false);

  async function shareFile(fileUri: string, fileType: FileType): Promise<void> {
    setIsSharing(true);
    await files
      .shareFile(fileUri, fileType)
      .catch(() => showErrorMessage('We couldn’t share the file. Please try again.'));
    setIsSharing(false);
  }

  return { shareFile, isSharing };
}
