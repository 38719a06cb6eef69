import axios, { type AxiosInstance } from 'axios';

export const REQUEST_TIMEOUT_MS = 15_000;

export function createHttpClient(apiUrl: string): AxiosInstance {
  return axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // Gives a timeout the code ETIMEDOUT, where it would share ECONNABORTED with an abort.
    transitional: { clarifyTimeoutError: true },
    // Repeats an array's key without brackets, which is the OpenAPI default.
    paramsSerializer: { indexes: null },
  });
}
