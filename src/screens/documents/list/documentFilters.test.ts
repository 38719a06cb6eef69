import { createDocument } from '../../../../test/documentFactories';
import { filterDocuments, listYearOptions } from './documentFilters';

const statement = createDocument({ issueDate: '2027-01-04', taxYear: '2026/27', readAt: null });
const contractNote = createDocument({
  category: 'advice',
  title: 'Contract note: Nestlé',
  portfolioName: 'Sterling Income',
  issueDate: '2026-11-20',
  taxYear: '2026/27',
});
const certificate = createDocument({
  category: 'tax',
  title: 'Consolidated certificate',
  portfolioName: null,
  issueDate: '2026-05-29',
  taxYear: '2025/26',
  coversTaxYear: true,
});
const documents = [statement, contractNote, certificate];

describe('filterDocuments', () => {
  it.each([
    ['no filter', {}, documents],
    ['a category', { category: 'advice' }, [contractNote]],
    ['a calendar year', { year: '2026' }, [contractNote, certificate]],
    ['a tax year that spans two calendar years', { year: '2026/27' }, [statement, contractNote]],
    ['the tax year that a later certificate covers', { year: '2025/26' }, [certificate]],
    ['unread only', { isUnreadOnly: true }, [statement]],
    ['two filters together', { category: 'tax', year: '2027' }, []],
  ])('applies %s', (_description, filter, expectedDocuments) => {
    expect(filterDocuments(documents, filter, '')).toEqual(expectedDocuments);
  });

  it.each([
    ['a title without its case or accents', 'NESTLE', [contractNote]],
    ['words in any order', 'statement december', [statement]],
    ['a portfolio', 'sterling', [contractNote]],
    ['a category and a tax year', 'tax 2025/26', [certificate]],
    ['punctuation literally', '.*', []],
    ['nothing but spaces as no search', '  ', documents],
  ])('matches %s', (_description, searchText, expectedDocuments) => {
    expect(filterDocuments(documents, {}, searchText)).toEqual(expectedDocuments);
  });
});

describe('listYearOptions', () => {
  it('lists each year once, latest first', () => {
    expect(listYearOptions(documents)).toEqual({
      calendarYears: ['2027', '2026'],
      taxYears: ['2026/27', '2025/26'],
    });
  });
});
