import { vi } from 'vitest';

import { pool } from '../../testDatabase.js';

/** Only ends a failing test, so it is far longer than any wait on a loaded machine. */
const TIMEOUT_MS = 300_000;

/** Resolves to the first truthy result of `getResult`. */
export function waitUntil(getResult) {
  return vi.waitUntil(getResult, { timeout: TIMEOUT_MS, interval: 50 });
}

export function waitUntilNoRows(sql) {
  return waitUntil(async () => (await pool.query(sql)).rowCount === 0);
}
