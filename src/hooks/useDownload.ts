import { useCallback } from 'react';

import { downloadBytes, type DownloadRequest, type DownloadResult } from '../services/api/downloadBytes';
import { useAppDispatch } from '../store/hooks';

/** Returns a function that downloads a file within the session. The bytes never enter the store. */
export function useDownload(): (request: DownloadRequest) => Promise<DownloadResult> {
  const dispatch = useAppDispatch();
  return useCallback(
    (request) => dispatch((_dispatch, _getState, { httpClient }) => downloadBytes(httpClient, request)),
    [dispatch],
  );
}
