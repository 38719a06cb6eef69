import pg from 'pg';

const UNIQUE_VIOLATION_SQLSTATE = '23505';

/**
 * The classes connection exception, transaction rollback, insufficient resources and operator intervention; a
 * write to a standby during a failover; and the timeout of an idle transaction.
 */
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57|25006|25P03)/;

const NETWORK_ERROR_CODES = new Set<unknown>([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]);

/** pg reports these failures as plain errors without a code. */
const CONNECTION_ERROR_PATTERN =
  /Connection terminated|timeout exceeded when trying to connect|is not queryable/;

export function isTransientDatabaseError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return TRANSIENT_SQLSTATE_PATTERN.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  return (
    ('code' in error && NETWORK_ERROR_CODES.has(error.code)) || CONNECTION_ERROR_PATTERN.test(error.message)
  );
}

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  return (
    error instanceof pg.DatabaseError &&
    error.code === UNIQUE_VIOLATION_SQLSTATE &&
    error.constraint === constraintName
  );
}
