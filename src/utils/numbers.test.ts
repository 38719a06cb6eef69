import { formatPercent, formatQuantity, maskNumbers } from './numbers';

describe('formatPercent', () => {
  it.each([
    ['60.0', '60.0%'],
    ['-20.0', '−20.0%'],
    ['1250.00', '1,250.00%'],
    [null, 'n/a'],
  ])('formats %s as %s', (percent, expected) => {
    expect(formatPercent(percent)).toBe(expected);
  });

  it.each([
    ['1.42', '+1.42%'],
    ['-0.27', '−0.27%'],
    ['-0.00', '0.00%'],
  ])('signs %s as %s', (percent, expected) => {
    expect(formatPercent(percent, { isSigned: true })).toBe(expected);
  });
});

describe('formatQuantity', () => {
  it.each([
    ['1200.000000', '1,200'],
    ['-1234.5678', '−1,234.5678'],
    ['0.00000001', '0.00000001'],
  ])('formats %s as %s', (quantity, expected) => {
    expect(formatQuantity(quantity)).toBe(expected);
  });
});

describe('maskNumbers', () => {
  it.each([
    ['Sold USD 61,000.00 at 1.08', 'Sold USD •••• at ••••'],
    ['Gift of £5.', 'Gift of £••••.'],
    ['Management fee', 'Management fee'],
  ])('masks "%s" as "%s"', (text, expected) => {
    expect(maskNumbers(text)).toBe(expected);
  });
});
