import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AxiosInstance } from 'axios';

import { toApiError, type ApiError } from './apiError';

const MAX_CACHE_AGE_SECONDS = 30;

interface ApiRequest {
  url: string;
  method?: string;
  params?: Record<string, unknown>;
  body?: unknown;
}

/** The part of the store's thunk argument that requests need. */
export interface ApiDependencies {
  httpClient: AxiosInstance;
}

const sendRequest: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  { body, ...request },
  { extra, signal },
) => {
  const { httpClient } = extra as ApiDependencies;
  try {
    const response = await httpClient.request({ ...request, data: body, signal });
    return { data: response.data };
  } catch (error) {
    return { error: toApiError(error) };
  }
};

/** The API without endpoints. `api.generated.ts` injects them. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: MAX_CACHE_AGE_SECONDS,
  endpoints: () => ({}),
});
