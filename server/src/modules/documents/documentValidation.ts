import type { CalendarDate } from '../../calendar/calendarDates.js';
import { createValidationError, type FieldError } from '../../http/ApiError.js';
import type { Schemas } from '../../http/apiTypes.js';
import { normalizeTitle } from './documentTitles.js';
import { parseTaxYear } from './taxYears.js';

/** PDF readers look for the header and the end-of-file marker within this distance of each end. */
const MARKER_SEARCH_BYTES = 1024;

export interface NewDocument {
  clientNumber: string;
  /** The booking system's ID. */
  portfolioId: string | null;
  category: Schemas['DocumentCategory'];
  title: string;
  issueDate: CalendarDate;
  taxYear: string | null;
  content: Buffer;
}

function findFileError(content: Buffer): FieldError | undefined {
  if (content.length === 0) return { field: 'file', code: 'empty_file', message: 'file is empty' };
  if (!content.toString('utf8', 0, MARKER_SEARCH_BYTES).trimStart().startsWith('%PDF-')) {
    return { field: 'file', code: 'not_pdf', message: 'file is not a PDF: it does not start with %PDF-' };
  }
  if (!content.subarray(-MARKER_SEARCH_BYTES).includes('%%EOF')) {
    return {
      field: 'file',
      code: 'truncated_pdf',
      message: 'file is a truncated PDF: it does not end with %%EOF',
    };
  }
  return undefined;
}

/** Returns `upload` with its title and tax year in canonical form, or throws every field error at once. */
export function parseDocument(upload: NewDocument, today: CalendarDate): NewDocument {
  const { issueDate, content } = upload;
  const title = normalizeTitle(upload.title);
  const taxYear = parseTaxYear(upload.taxYear ?? '') ?? null;
  const fieldErrors: FieldError[] = [];
  if (title === '') fieldErrors.push({ field: 'title', code: 'required', message: 'title is blank' });
  if (issueDate > today) {
    const message = `issueDate=${issueDate} is after today=${today}`;
    fieldErrors.push({ field: 'issueDate', code: 'future_date', message });
  }
  if (upload.taxYear !== null && taxYear === null) {
    const message = `taxYear=${upload.taxYear} is not two consecutive years, such as 2025/26`;
    fieldErrors.push({ field: 'taxYear', code: 'invalid', message });
  }
  const fileError = findFileError(content);
  if (fileError) fieldErrors.push(fileError);
  if (fieldErrors.length > 0) throw createValidationError(fieldErrors);
  return { ...upload, title, taxYear };
}
