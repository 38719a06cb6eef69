import { formatCount, getInitials, joinDetails, normalizeSearchText } from './text';

describe('joinDetails', () => {
  it('omits missing parts', () => {
    expect(joinDetails('Dividend', null, false, '6 Jan')).toBe('Dividend · 6 Jan');
  });
});

describe('formatCount', () => {
  it.each([
    [1, '1 day'],
    [21, '21 days'],
  ])('formats %i as %s', (count, expected) => {
    expect(formatCount(count, 'day')).toBe(expected);
  });
});

describe('getInitials', () => {
  it.each([
    ['Pell & Wyatt LLP', 'PW'],
    [' élodie  Morel', 'ÉM'],
    ['HMRC', 'H'],
  ])('abbreviates "%s" to %s', (name, expected) => {
    expect(getInitials(name)).toBe(expected);
  });
});

describe('normalizeSearchText', () => {
  it('ignores case, accents, curly apostrophes and surrounding spaces', () => {
    expect(normalizeSearchText(' L’Oréal ')).toBe("l'oreal");
  });
});
