import { createFileName } from './fileNames';

describe('createFileName', () => {
  it.each([
    ['keeps a plain title', 'December 2026 statement', 'December 2026 statement.pdf'],
    ['keeps accents and removes quotes', 'Contract note: "Nestlé"', 'Contract note Nestlé.pdf'],
    ['replaces a slash with a hyphen', 'Certificate 2025/26', 'Certificate 2025-26.pdf'],
    ['joins lines with a space', 'Annual\r\nreview', 'Annual review.pdf'],
    ['removes characters that a URI reserves', 'Fees [draft] #2 {50%}', 'Fees draft 2 50.pdf'],
    ['removes parent directories', '../../statement', 'statement.pdf'],
    ['names a title without letters', '???', 'Document.pdf'],
  ])('%s', (_rule, title, expectedFileName) => {
    expect(createFileName(title, 'pdf')).toBe(expectedFileName);
  });

  it('stays within 255 bytes', () => {
    const fileName = createFileName('𠮷'.repeat(150), 'csv');

    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  });
});
