import { describe, expect, it } from 'vitest';

import { createPdfFileName, normalizeTitle } from './documentTitles.js';

describe('normalizeTitle', () => {
  it('reduces a title with control characters to one line', () => {
    expect(normalizeTitle('December\u0007\r\nstatement')).toBe('December statement');
  });
});

describe('createPdfFileName', () => {
  it.each([
    ['Contract note: "Nestlé"', 'Contract note Nestlé.pdf'],
    ['Tax certificate 2025/26', 'Tax certificate 2025-26.pdf'],
    ['../../statement', '-..-statement.pdf'],
    ['???', 'Document.pdf'],
  ])('converts %s to %s', (title, expectedFileName) => {
    expect(createPdfFileName(title)).toBe(expectedFileName);
  });
});
