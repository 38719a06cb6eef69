import { describe, expect, it } from 'vitest';

import { normalizeLine } from './pastedText.js';

describe('normalizeLine', () => {
  it.each([
    ['joins lines with a space', 'December\r\nstatement', 'December statement'],
    ['collapses and trims spaces', ' December \u00A0 statement\t', 'December statement'],
    ['composes accents', 'Nestle\u0301', 'Nestlé'],
    ['removes a direction override', 'Report\u202Efdp.exe', 'Reportfdp.exe'],
    ['removes a zero-width space', 'Hart\u200Bley', 'Hartley'],
    ['keeps the non-joiner that Persian spelling needs', 'علی\u200Cرضا', 'علی\u200Cرضا'],
  ])('%s', (_rule, text, expectedText) => {
    expect(normalizeLine(text)).toBe(expectedText);
  });
});
