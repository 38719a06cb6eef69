import { insertDateSeparators, parseDateOfBirth } from './dateOfBirth';

const NOW = new Date('2027-01-08T12:00:00');

describe('insertDateSeparators', () => {
  it.each([
    ['23', '23'],
    ['230', '23/0'],
    ['23/', '23/'],
    ['23/041', '23/04/1'],
    ['23041968', '23/04/1968'],
    ['3/4/1968', '3/4/1968'],
    ['1968-04-23', '1968-04-23'],
  ])('turns %s into %s', (text, expected) => {
    expect(insertDateSeparators(text)).toBe(expected);
  });
});

describe('parseDateOfBirth', () => {
  it.each([
    '06/04/1968',
    '6/4/1968',
    '06.04.1968',
    ' 06-04-1968 ',
    '6 Apr 1968',
    '6th april, 1968',
    '1968-04-06',
  ])('reads %j as 6 April 1968', (text) => {
    expect(parseDateOfBirth(text, NOW)).toBe('1968-04-06');
  });

  it.each([
    ['an empty text', ''],
    ['a two-digit year', '06/04/68'],
    ['a month-first date', '04/23/1968'],
    ['a day that does not exist', '29/02/1967'],
    ['a future date', '09/01/2027'],
  ])('refuses %s', (_description, text) => {
    expect(parseDateOfBirth(text, NOW)).toBeNull();
  });
});
