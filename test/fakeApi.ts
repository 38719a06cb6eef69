import axios, { AxiosError, CanceledError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { Platform } from 'react-native';

import type { ErrorResponse } from '../src/services/api/api.generated';

/** A method and a path, in which `{name}` matches any segment: `GET /portfolios/{id}/positions`. */
type Route = `${'GET' | 'HEAD' | 'POST' | 'PUT' | 'DELETE'} /${string}`;

interface FakeRequest {
  route: string;
  params: Record<string, unknown>;
  body: unknown;
  authorization: unknown;
}

type Handler = (request: FakeRequest, config: InternalAxiosRequestConfig) => Promise<AxiosResponse>;

let stubs: { route: Route; handler: Handler }[] = [];
let requests: FakeRequest[] = [];
let unexpectedRoutes: string[] = [];
let isReachable = true;

function matchesRoute(route: Route, request: FakeRequest) {
  return new RegExp(`^${route.replace(/\{\w+\}/g, '[^/]+')}$`).test(request.route);
}

function addStub(route: Route, handler: Handler) {
  stubs.unshift({ route, handler });
}

function createResponse(config: InternalAxiosRequestConfig, status: number, body: unknown): AxiosResponse {
  const text = typeof body === 'string' ? body : (JSON.stringify(body) ?? '');
  const bytes = body instanceof Uint8Array ? body : new TextEncoder().encode(text);
  const data = config.responseType === 'arraybuffer' ? Uint8Array.from(bytes).buffer : text;
  return { config, data, status, statusText: '', headers: {} };
}

/** React Native's XMLHttpRequest holds the native error's message as its response text. */
function createNetworkError(config: InternalAxiosRequestConfig, nativeMessage: string) {
  const request = { responseType: '', responseText: nativeMessage };
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, request);
}

/** Android's networking module sets its timeout flag for a socket timeout, but not for a call timeout. */
function createTimeoutError(config: InternalAxiosRequestConfig) {
  return Platform.OS === 'android'
    ? createNetworkError(config, 'timeout')
    : new AxiosError('timeout', AxiosError.ETIMEDOUT, config);
}

axios.defaults.adapter = async (config) => {
  if (!isReachable) throw createNetworkError(config, 'Unable to resolve host');

  const request: FakeRequest = {
    route: `${config.method?.toUpperCase()} ${config.url}`,
    params: JSON.parse(JSON.stringify(config.params ?? {})),
    body: config.data ? JSON.parse(config.data) : undefined,
    authorization: config.headers.Authorization,
  };
  requests.push(request);

  const stub = stubs.find(({ route }) => matchesRoute(route, request));
  if (stub) return stub.handler(request, config);
  unexpectedRoutes.push(request.route);
  throw new CanceledError(`route=${request.route} has no stub`);
};

/** Answers every axios request. The latest stub of a route wins, and a request without one fails the test. */
export const fakeApi = {
  /** `body` is JSON data, bytes, or a function of the request that returns them, possibly in a promise. */
  stubResponse(route: Route, body?: object | string | ((request: FakeRequest) => unknown)) {
    addStub(route, async (request, config) =>
      createResponse(config, 200, typeof body === 'function' ? await body(request) : body),
    );
  },

  stubError(route: Route, status = 500, error: Partial<ErrorResponse> = {}) {
    addStub(route, async (_request, config) => {
      const body = { code: 'internal_error', message: 'stubbed error', requestId: 'request-1', ...error };
      throw new AxiosError('Request failed', undefined, config, {}, createResponse(config, status, body));
    });
  },

  stubTimeout(route: Route) {
    addStub(route, (_request, config) => Promise.reject(createTimeoutError(config)));
  },

  /** Loses the connection during the request. */
  stubNetworkFailure(route: Route) {
    addStub(route, (_request, config) => Promise.reject(createNetworkError(config, 'Connection reset')));
  },

  /** Leaves the request unanswered until it is aborted. */
  stubPending(route: Route) {
    addStub(
      route,
      (_request, { signal }) =>
        new Promise((_resolve, reject) => {
          signal?.addEventListener?.('abort', () => reject(new CanceledError()));
        }),
    );
  },

  /** While false, every request fails without being recorded. */
  setReachable(value: boolean) {
    isReachable = value;
  },

  getRequests(route: Route) {
    return requests.filter((request) => matchesRoute(route, request));
  },
};

beforeEach(() => {
  stubs = [];
  requests = [];
  unexpectedRoutes = [];
  isReachable = true;
  // The app sends these by itself, from any screen.
  fakeApi.stubResponse('HEAD /health');
  fakeApi.stubResponse('POST /auth/keep-alive');
});

afterEach(() => {
  if (unexpectedRoutes.length > 0) throw new Error(`Requests without a stub: ${unexpectedRoutes.join(', ')}`);
});
