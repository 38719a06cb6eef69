import { AxiosError, CanceledError } from 'axios';

import { toApiError } from './apiError';

function createResponseError(status, data, config = {}) {
  return new AxiosError('Request failed', undefined, config, {}, { status, data, config });
}

it('keeps the details of the server’s error', () => {
  const error = createResponseError(422, { code: 'incorrect_pin', attemptsRemaining: 2 });

  expect(toApiError(error)).toEqual({ status: 422, code: 'incorrect_pin', attemptsRemaining: 2 });
});

it('reads the server’s error from the bytes of a refused download', () => {
  const { buffer } = new TextEncoder().encode('{"code":"pin_required"}');

  const error = toApiError(createResponseError(401, buffer, { responseType: 'arraybuffer' }));

  expect(error.code).toBe('pin_required');
});

it.each([
  ['a proxy’s 502 page', createResponseError(502, '<h1>Bad Gateway</h1>'), 'internal_error'],
  ['a proxy’s empty 429', createResponseError(429, ''), 'rate_limited'],
  ['a timeout', new AxiosError('timeout', AxiosError.ETIMEDOUT), 'timeout'],
  ['a network failure', new AxiosError('Network Error', AxiosError.ERR_NETWORK), 'offline'],
  ['an axios cancellation', new CanceledError(), 'cancelled'],
  ['an RTK Query abort', { name: 'AbortError' }, 'cancelled'],
  ['an unexpected exception', new TypeError('undefined is not a function'), 'internal_error'],
])('classifies %s', (_description, error, expectedCode) => {
  expect(toApiError(error).code).toBe(expectedCode);
});
