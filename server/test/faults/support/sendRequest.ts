import { request as sendHttpRequest } from 'undici';

const BOUNDARY = 'wrenfield-boundary';

export const MULTIPART_TYPE = `multipart/form-data; boundary=${BOUNDARY}`;

export function encodePartHeader(name, fileName) {
  const fileNameParameter = fileName === undefined ? '' : `; filename="${fileName}"`;
  return `\r\n--${BOUNDARY}\r\nContent-Disposition: form-data; name="${name}"${fileNameParameter}\r\n\r\n`;
}

/** Unlike FormData, this escapes nothing, so a test can send a malformed form. */
export function encodeMultipart({ fields = {}, files = {}, fileName = 'upload' }) {
  return [
    ...Object.entries(fields).map(([name, value]) => encodePartHeader(name) + value),
    ...Object.entries(files).map(([name, content]) => encodePartHeader(name, fileName) + content),
    `\r\n--${BOUNDARY}--\r\n`,
  ].join('');
}

function encodeBody(request) {
  if (request.files) return { contentType: MULTIPART_TYPE, body: encodeMultipart(request) };
  if (request.json) return { contentType: 'application/json', body: JSON.stringify(request.json) };
  return {};
}

/**
 * Sends `{ method, path, caller, headers }` with a body from `json`, from `fields` and `files`, or from `rawBody`.
 * Rejects only when no complete response arrives.
 */
export async function sendRequest({ url }, request) {
  const { method = 'GET', path, caller, headers, rawBody, signal } = request;
  const { contentType, body } = encodeBody(request);
  const response = await sendHttpRequest(new URL(path, url), {
    method,
    headers: { authorization: caller && `Bearer ${caller.token}`, 'content-type': contentType, ...headers },
    body: rawBody ?? body,
    signal,
  });
  const isJson = response.headers['content-type']?.startsWith('application/json');
  return { status: response.statusCode, body: await (isJson ? response.body.json() : response.body.text()) };
}
