import { SingleBar } from 'cli-progress';

const LOG_INTERVAL_MS = 10_000;

/** Without a terminal, as in a scheduled job, the bar logs a line at intervals. */
export function createProgressBar(format: string): SingleBar {
  return new SingleBar({ format, noTTYOutput: true, notTTYSchedule: LOG_INTERVAL_MS });
}
