/** The part of an RTK Query hook's result that decides what a screen shows. */
export interface QueryResult<Data> {
  /** The latest result for any argument. */
  data?: Data;
  /** The latest result for the current argument. */
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}
