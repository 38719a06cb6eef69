import { createDocument } from '../../../test/documentFactories';
import { formatFileSize, listDocumentDetails } from './documentDetails';

describe('formatFileSize', () => {
  it.each([
    [1, '1\u00A0KB'],
    [214 * 1024, '214\u00A0KB'],
    [1000 * 1024, '1.0\u00A0MB'],
    [20 * 1024 * 1024, '20.0\u00A0MB'],
  ])('formats %i bytes as %s', (sizeBytes, expectedText) => {
    expect(formatFileSize(sizeBytes)).toBe(expectedText);
  });
});

describe('listDocumentDetails', () => {
  it('names the tax year that a document covers', () => {
    const details = listDocumentDetails(createDocument({ taxYear: '2025/26', coversTaxYear: true }));

    expect(details).toContain('Tax year 2025/26');
  });

  it('omits a tax year that only follows from the issue date', () => {
    const details = listDocumentDetails(createDocument({ taxYear: '2025/26', coversTaxYear: false }));

    expect(details).not.toContain('Tax year 2025/26');
  });
});
