import { describe, expect, it } from 'vitest';

import { createPdfFileName, normalizeTitle } from './documentTitles.js';

describe('normalizeTitle', () => {
  it.each([
    ['joins lines with a space', 'December\r\nstatement', 'December statement'],
    ['collapses and trims spaces', ' December \u00A0 statement\t', 'December statement'],
    ['composes accents', 'Nestle\u0301', 'Nestlé'],
    ['removes a direction override', 'Report\u202Efdp.exe', 'Report fdp.exe'],
  ])('%s', (_rule, title, expectedTitle) => {
    expect(normalizeTitle(title)).toBe(expectedTitle);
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
