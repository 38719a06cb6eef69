import { TEST_STAFF_TOKEN } from '../../server/dev/seed/testLogins';

export function getApiUrl() {
  return process.env.E2E_API_URL;
}

/** Sends `body` as JSON, or as multipart when it is FormData, and throws unless the request succeeds. */
export async function sendRequest(method, path, { token, body } = {}) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(getApiUrl() + path, {
    method,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(isJson && { 'Content-Type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return text ? JSON.parse(text) : undefined;
}

export function sendStaffRequest(method, path, body) {
  return sendRequest(method, path, { token: TEST_STAFF_TOKEN, body });
}

/** `fields` holds strings and File objects. */
export function createFormData(fields) {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) formData.append(name, value);
  return formData;
}
