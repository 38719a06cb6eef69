import type { ClientDocument } from '../src/services/api/api.generated';

let documentCount = 0;

export function createDocument(overrides: Partial<ClientDocument> = {}): ClientDocument {
  documentCount += 1;
  return {
    id: `00000000-0000-4000-8000-${String(documentCount).padStart(12, '0')}`,
    category: 'statement',
    title: 'December 2026 statement',
    issueDate: '2027-01-04',
    taxYear: '2026/27',
    coversTaxYear: false,
    portfolioName: 'Global Growth',
    sizeBytes: 214 * 1024,
    readAt: '2027-01-05T09:00:00.000Z',
    ...overrides,
  };
}

export function createDocuments(count: number, overrides: Partial<ClientDocument> = {}) {
  return Array.from({ length: count }, (_, index) =>
    createDocument({ title: `Statement ${index + 1}`, ...overrides }),
  );
}
