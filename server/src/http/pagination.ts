import { createValidationError } from './ApiError.js';

/** The default of the `limit` parameter in openapi.yaml. */
export const DEFAULT_PAGE_SIZE = 50;
const KEY_SEPARATOR = '|';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Builds a keyset page from `rows`, which a query selected with `LIMIT pageSize + 1`. */
export function createPage<Row>(
  rows: Row[],
  pageSize: number,
  getSortKeys: (row: Row) => string[],
): Page<Row> {
  const items = rows.slice(0, pageSize);
  const lastItem = items.at(-1);
  if (rows.length <= pageSize || !lastItem) return { items, nextCursor: null };
  return { items, nextCursor: Buffer.from(getSortKeys(lastItem).join(KEY_SEPARATOR)).toString('base64url') };
}

/** Returns the sort keys in `cursor`, one per validator, or a null per validator for the first page. */
export function decodeCursor(
  cursor: string | undefined,
  keyValidators: ((key: string) => boolean)[],
): (string | null)[] {
  if (cursor === undefined) return keyValidators.map(() => null);
  const keys = Buffer.from(cursor, 'base64url').toString().split(KEY_SEPARATOR);
  if (keys.length !== keyValidators.length || !keys.every((key, index) => keyValidators[index]?.(key))) {
    throw createValidationError([
      { field: 'cursor', code: 'invalid', message: `cursor=${cursor} is not a nextCursor of this list` },
    ]);
  }
  return keys;
}
