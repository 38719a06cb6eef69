import { useCallback, useEffect, useRef } from 'react';

import { useDevice } from '../contexts/DeviceContext';
import type { ApiError } from '../services/api/apiError';
import { downloadBytes } from '../services/api/downloadBytes';
import { getErrorMessage } from '../services/api/errorMessages';
import { useAppDispatch } from '../store/hooks';
import type { FileType } from '../types/files';
import { createFileName } from '../utils/fileNames';

const STORAGE_ERROR_MESSAGE = 'We couldn’t save the file. Free up some space on your phone and try again.';

export interface FileRequest {
  path: string;
  params?: Record<string, unknown>;
  /** Any text, without an extension. Unsafe characters are removed. */
  fileName: string;
  fileType: FileType;
  onProgress?: (fraction: number) => void;
}

export type FileResult =
  | { status: 'saved'; fileUri: string }
  | { status: 'failed'; code: ApiError['code'] | 'storage_failed'; message: string };

/** Returns a function that downloads an API path to a file. Unmounting cancels it and deletes its files. */
export function useFileDownload(): (request: FileRequest) => Promise<FileResult> {
  const { files } = useDevice();
  const dispatch = useAppDispatch();
  const unmountSignalRef = useRef<AbortSignal>(undefined);

  useEffect(() => {
    const controller = new AbortController();
    unmountSignalRef.current = controller.signal;
    return () => controller.abort();
  }, []);

  return useCallback(
    async ({ path, params, fileName, fileType, onProgress }) => {
      const signal = unmountSignalRef.current;
      // A thunk has the session's HTTP client and, unlike a query, keeps the bytes out of the store.
      const { data, error } = await dispatch((_dispatch, _getState, { httpClient }) =>
        downloadBytes(httpClient, { url: path, params, signal, onProgress }),
      );
      if (error || signal?.aborted) {
        const cause = error ?? { code: 'cancelled' };
        return { status: 'failed', code: cause.code, message: getErrorMessage(cause) };
      }

      try {
        const fileUri = files.writeFile(createFileName(fileName, fileType), data);
        signal?.addEventListener('abort', () => files.deleteFile(fileUri));
        return { status: 'saved', fileUri };
      } catch {
        return { status: 'failed', code: 'storage_failed', message: STORAGE_ERROR_MESSAGE };
      }
    },
    [dispatch, files],
  );
}
