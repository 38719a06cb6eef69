import { IMPORT_FILE_NAMES, type RowError } from './importTypes.js';

export const MAX_LISTED_ERROR_COUNT = 100;
const MAX_VALUE_LENGTH = 200;

function compareErrors(first: RowError, second: RowError): number {
  const getFileIndex = ({ file }: RowError): number => IMPORT_FILE_NAMES.findIndex((name) => name === file);
  return getFileIndex(first) - getFileIndex(second) || (first.line ?? 0) - (second.line ?? 0);
}

/** Counts every error, and keeps the first ones by file and line. */
export class RowErrorList {
  readonly firstErrors: RowError[] = [];
  totalCount = 0;

  addError(error: RowError): void {
    this.totalCount += 1;
    const index = this.firstErrors.findLastIndex((listedError) => compareErrors(listedError, error) <= 0) + 1;
    if (index >= MAX_LISTED_ERROR_COUNT) return;
    this.firstErrors.splice(index, 0, { ...error, value: error.value?.slice(0, MAX_VALUE_LENGTH) ?? null });
    this.firstErrors.splice(MAX_LISTED_ERROR_COUNT);
  }

  /** Adds `totalCount` errors, of which `firstErrors` are the first. */
  addErrors(firstErrors: RowError[], totalCount: number): void {
    for (const error of firstErrors) this.addError(error);
    this.totalCount += totalCount - firstErrors.length;
  }
}
