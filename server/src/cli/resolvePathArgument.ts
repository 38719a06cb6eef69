import { resolve } from 'node:path';

/** npm runs a script in the package's directory, and passes the caller's in INIT_CWD. */
export function resolvePathArgument(path: string): string {
  return resolve(process.env.INIT_CWD ?? '', path);
}
