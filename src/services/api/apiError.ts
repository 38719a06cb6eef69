import { AxiosError, isAxiosError, isCancel, type AxiosResponse } from 'axios';

import type { ErrorCode, ErrorResponse } from './api.generated';

/** A failed request as plain data: the server's error, or the reason that there was no response. */
export interface ApiError extends Partial<Omit<ErrorResponse, 'code'>> {
  code: ErrorCode | 'offline' | 'timeout' | 'cancelled';
  status?: number;
}

const TOO_MANY_REQUESTS_STATUS = 429;

function hasProperty<Key extends string>(value: unknown, key: Key): value is Record<Key, unknown> {
  return typeof value === 'object' && value !== null && key in value;
}

function isApiError(value: unknown): value is ApiError {
  return hasProperty(value, 'code') && typeof value.code === 'string';
}

function parseErrorBody({ config, data }: AxiosResponse): unknown {
  if (config.responseType !== 'arraybuffer') return data;
  try {
    return JSON.parse(new TextDecoder().decode(new Uint8Array(data)));
  } catch {
    return null;
  }
}

function parseErrorResponse(response: AxiosResponse): ApiError {
  const { status } = response;
  const body = parseErrorBody(response);
  if (isApiError(body)) return { ...body, status };
  // A proxy in front of the API answers in its own format.
  return { code: status === TOO_MANY_REQUESTS_STATUS ? 'rate_limited' : 'internal_error', status };
}

function isTimeout({ code, request }: AxiosError): boolean {
  if (code === AxiosError.ETIMEDOUT) return true;
  // Android reports OkHttp's call timeout as a network error, with the exception's message as the response text.
  return request?.responseType === '' && request.responseText === 'timeout';
}

/** Normalizes an error from axios or RTK Query. */
export function toApiError(error: unknown): ApiError {
  if (isCancel(error)) return { code: 'cancelled' };
  if (isAxiosError(error)) {
    if (error.response) return parseErrorResponse(error.response);
    return { code: isTimeout(error) ? 'timeout' : 'offline' };
  }
  if (hasProperty(error, 'name') && error.name === 'AbortError') return { code: 'cancelled' };
  return isApiError(error) ? error : { code: 'internal_error' };
}
