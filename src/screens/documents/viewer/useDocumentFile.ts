import { useEffect, useEffectEvent, useState } from 'react';

import { useFileDownload, type FileResult } from '../../../hooks/useFileDownload';
import { useIsLocked } from '../../../hooks/useIsLocked';
import { useIsOffline } from '../../../hooks/useIsOffline';
import type { ClientDocument } from '../../../services/api/api.generated';
import { documentsApi } from '../../../services/api/documentsApi';
import { useAppDispatch } from '../../../store/hooks';

interface DocumentFile {
  /** Null while the download is in progress. */
  result: FileResult | null;
  downloadedFraction: number;
  restartDownload: () => void;
}

/** Downloads the document's PDF, and retries a failure after a reconnection or PIN entry. */
export function useDocumentFile({ id, title }: ClientDocument): DocumentFile {
  const dispatch = useAppDispatch();
  const downloadFile = useFileDownload();
  const isOffline = useIsOffline();
  const isLocked = useIsLocked();
  const canRequest = !isOffline && !isLocked;
  const [couldRequest, setCouldRequest] = useState(canRequest);
  const [result, setResult] = useState<FileResult | null>(null);
  const [downloadedFraction, setDownloadedFraction] = useState(0);

  function restartDownload(): void {
    setDownloadedFraction(0);
    setResult(null);
  }

  if (canRequest !== couldRequest) {
    setCouldRequest(canRequest);
    if (canRequest && result?.status === 'failed') restartDownload();
  }

  const startDownload = useEffectEvent(() => {
    const path = `/documents/${id}/file`;
    void downloadFile({ path, fileName: title, fileType: 'pdf', onProgress: setDownloadedFraction }).then(
      (newResult) => {
        setResult(newResult);
        if (newResult.status === 'failed' && newResult.code === 'not_found') {
          dispatch(documentsApi.util.invalidateTags(['Document']));
        }
      },
    );
  });

  useEffect(() => {
    if (result === null) startDownload();
  }, [result]);

  return { result, downloadedFraction, restartDownload };
}
