/** Why a cell was refused, as the predicate of a sentence whose subject is the column. */
export interface InvalidCell {
  reason: string;
}

/** Converts a trimmed, non-empty cell to the text of its SQL value. `delimiter` is the file's. */
export type CellParser = (text: string, delimiter: string) => string | InvalidCell;
