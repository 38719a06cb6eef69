import { setTimeout } from 'node:timers/promises';

const MIN_REPLY_DURATION_MS = 200;

/** Awaiting the result before a reply hides how many statements ran, and so whether the user ID exists. */
export function startReplyDelay(): Promise<void> {
  return setTimeout(MIN_REPLY_DURATION_MS);
}
