/** A fault that makes the rest of a file unreadable, as opposed to a fault in one row. */
export class UnreadableFileError extends Error {
  constructor(
    message: string,
    readonly line: number,
    readonly column: string | null = null,
  ) {
    super(message);
  }
}
