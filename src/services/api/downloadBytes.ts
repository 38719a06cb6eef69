import type { AxiosInstance } from 'axios';

import { toApiError, type ApiError } from './apiError';
import { REQUEST_TIMEOUT_MS } from './httpClient';

export interface DownloadRequest {
  url: string;
  params?: Record<string, unknown>;
  signal?: AbortSignal;
  /** Receives the downloaded fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export type DownloadResult = { data: Uint8Array; error?: undefined } | { data?: undefined; error: ApiError };

/** Downloads a file. The timeout restarts with each chunk, so a large file survives a slow connection. */
export async function downloadBytes(
  httpClient: AxiosInstance,
  { url, params, signal, onProgress }: DownloadRequest,
): Promise<DownloadResult> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  signal?.addEventListener('abort', abortRequest);

  try {
    const response = await httpClient.get<ArrayBuffer>(url, {
      params,
      responseType: 'arraybuffer',
      timeout: 0,
      signal: controller.signal,
      onDownloadProgress: ({ progress }) => {
        clearTimeout(timer);
        timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
        if (progress !== undefined) onProgress?.(progress);
      },
    });
    return { data: new Uint8Array(response.data) };
  } catch (error) {
    const hasTimedOut = controller.signal.aborted && !signal?.aborted;
    return { error: hasTimedOut ? { code: 'timeout' } : toApiError(error) };
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}
