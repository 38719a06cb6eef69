import type { ClientDocument } from '../../services/api/api.generated';
import { formatDate } from '../../utils/dates';

const BYTES_PER_KILOBYTE = 1024;
const MAX_KILOBYTE_COUNT = 999;

/** Formats a size as `214 KB` or `1.5 MB`, with a no-break space. */
export function formatFileSize(sizeBytes: number): string {
  const kilobyteCount = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  if (kilobyteCount <= MAX_KILOBYTE_COUNT) return `${kilobyteCount}\u00A0KB`;
  return `${(kilobyteCount / BYTES_PER_KILOBYTE).toFixed(1)}\u00A0MB`;
}

/** Lists the date, portfolio, tax year and size, with null for those that do not apply. */
export function listDocumentDetails(
  document: ClientDocument,
  { hasFileSize = true } = {},
): (string | null)[] {
  return [
    formatDate(document.issueDate),
    document.portfolioName,
    document.coversTaxYear ? `Tax year ${document.taxYear}` : null,
    hasFileSize ? formatFileSize(document.sizeBytes) : null,
  ];
}
