import type { RowError } from './importTypes.js';

/** For example: `positions, line 14, "12,5": price has a comma that could be a decimal separator`. */
export function describeRowError({ file, line, value, message }: RowError): string {
  const location = [file, line && `line ${line}`, value && JSON.stringify(value)].filter(Boolean).join(', ');
  return `${location}: ${message}`;
}
