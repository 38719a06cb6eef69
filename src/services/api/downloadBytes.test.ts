import { fakeApi } from '../../../test/fakeApi';
import { downloadBytes } from './downloadBytes';
import { createHttpClient } from './httpClient';

const API_URL = 'https://api.wrenfield.test';
const REQUEST = { url: '/documents/1/file' };
const ROUTE = 'GET /documents/{id}/file';

/** A client whose response arrives in two chunks, 10 seconds apart. */
function createSlowClient() {
  const httpClient = createHttpClient(API_URL);
  httpClient.defaults.adapter = async (config) => {
    for (const progress of [0.5, 1]) {
      jest.advanceTimersByTime(10_000);
      config.onDownloadProgress({ progress });
    }
    return { config, status: 200, data: new ArrayBuffer(2) };
  };
  return httpClient;
}

it('returns the bytes', async () => {
  fakeApi.stubResponse(ROUTE, Uint8Array.of(37, 80, 255));

  const { data } = await downloadBytes(createHttpClient(API_URL), REQUEST);

  expect([...data]).toEqual([37, 80, 255]);
});

it('reports progress', async () => {
  const onProgress = jest.fn();

  await downloadBytes(createSlowClient(), { ...REQUEST, onProgress });

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

it('does not time out while chunks keep arriving', async () => {
  const { data } = await downloadBytes(createSlowClient(), REQUEST);

  expect(data).toHaveLength(2);
});

it('times out after 15 seconds without a chunk', async () => {
  fakeApi.stubPending(ROUTE);
  const download = downloadBytes(createHttpClient(API_URL), REQUEST);

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await download).toEqual({ error: { code: 'timeout' } });
});

it('reports an abort by the caller as cancelled', async () => {
  fakeApi.stubPending(ROUTE);
  const controller = new AbortController();
  const download = downloadBytes(createHttpClient(API_URL), { ...REQUEST, signal: controller.signal });

  controller.abort();

  expect(await download).toEqual({ error: { code: 'cancelled' } });
});
