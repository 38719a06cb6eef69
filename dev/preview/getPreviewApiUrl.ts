const DEFAULT_API_PORT = 3000;

/** Returns the `apiUrl` query parameter, or the default API port on the page's host. */
export function getPreviewApiUrl(): string {
  const { search, protocol, hostname } = window.location;
  return new URLSearchParams(search).get('apiUrl') ?? `${protocol}//${hostname}:${DEFAULT_API_PORT}`;
}
