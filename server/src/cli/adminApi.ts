import { InvalidArgumentError, Option, type Command } from 'commander';

import type { Schemas } from '../http/apiTypes.js';

export interface AdminApiOptions {
  url: string;
  token: string;
}

interface AdminApiResponse<Body> {
  status: number;
  body: Body;
}

/** A request that the server refused. */
export class AdminApiError extends Error {
  constructor(
    readonly status: number,
    readonly body: Schemas['ErrorResponse'],
  ) {
    super(`${body.message} (${status} ${body.code}, requestId=${body.requestId})`);
  }
}

function parseApiUrl(text: string): string {
  if (!/^https?:\/\//i.test(text) || !URL.canParse(text)) {
    throw new InvalidArgumentError('Expected an address that starts with https:// or http://.');
  }
  return text.replace(/\/+$/, '');
}

/** Adds the `--url` and `--token` options of a command that works through the admin endpoints. */
export function addAdminApiOptions(command: Command): Command {
  const urlOption = new Option('--url <url>', "the server's address").env('WRENFIELD_API_URL');
  const tokenOption = new Option('--token <token>', 'your staff token').env('WRENFIELD_STAFF_TOKEN');
  return command
    .addOption(urlOption.argParser(parseApiUrl).makeOptionMandatory())
    .addOption(tokenOption.makeOptionMandatory());
}

/** `fetch` reports every network failure as "fetch failed", with the reason in `cause`. */
function describeNetworkError(error: Error): string {
  const cause: NodeJS.ErrnoException = error.cause instanceof Error ? error.cause : error;
  return cause.message || (cause.code ?? error.message);
}

/** Resolves with the JSON of a successful response, and throws `AdminApiError` for a refusal. */
export async function requestAdminApi<Body>(
  { url, token }: AdminApiOptions,
  path: string,
  request: RequestInit = {},
): Promise<AdminApiResponse<Body>> {
  const headers = new Headers(request.headers);
  headers.set('Authorization', `Bearer ${token.trim()}`);
  const response = await fetch(`${url}${path}`, { ...request, headers, redirect: 'error' }).catch(
    (cause: Error) => {
      throw new Error(`No response from ${url}: ${describeNetworkError(cause)}`, { cause });
    },
  );
  const { ok, status } = response;
  if (!response.headers.get('Content-Type')?.startsWith('application/json')) {
    throw new Error(`${url} answered with status ${status} and no JSON. Check --url and any proxy's limits.`);
  }
  const body: unknown = await response.json();
  if (!ok) throw new AdminApiError(status, body as Schemas['ErrorResponse']);
  return { status, body: body as Body };
}
