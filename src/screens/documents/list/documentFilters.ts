import type { ClientDocument } from '../../../services/api/api.generated';
import type { DocumentFilter } from '../../../types/documentsNavigation';
import { normalizeSearchText } from '../../../utils/text';
import { DOCUMENT_CATEGORIES } from '../documentCategories';

export interface YearOptions {
  calendarYears: string[];
  taxYears: string[];
}

function getCalendarYear({ issueDate }: ClientDocument): string {
  return issueDate.slice(0, 4);
}

function matchesFilter(document: ClientDocument, { category, year, isUnreadOnly }: DocumentFilter): boolean {
  if (category && document.category !== category) return false;
  if (year && year !== getCalendarYear(document) && year !== document.taxYear) return false;
  return !isUnreadOnly || document.readAt === null;
}

function containsEveryTerm(document: ClientDocument, searchTerms: string[]): boolean {
  const { title, portfolioName, category, coversTaxYear, taxYear } = document;
  const fields = [
    title,
    portfolioName,
    DOCUMENT_CATEGORIES[category].label,
    getCalendarYear(document),
    coversTaxYear ? taxYear : null,
  ];
  const searchableText = normalizeSearchText(fields.join(' '));
  return searchTerms.every((term) => searchableText.includes(term));
}

export function filterDocuments(
  documents: ClientDocument[],
  filter: DocumentFilter,
  searchText: string,
): ClientDocument[] {
  const matches = documents.filter((document) => matchesFilter(document, filter));
  const searchTerms = normalizeSearchText(searchText).match(/\S+/g);
  return searchTerms ? matches.filter((document) => containsEveryTerm(document, searchTerms)) : matches;
}

export function hasActiveFilter(
  { category, year, isUnreadOnly }: DocumentFilter,
  searchText: string,
): boolean {
  return [category, year, isUnreadOnly, searchText.trim()].some(Boolean);
}

/** Lists the years that have a document, latest first. */
export function listYearOptions(documents: ClientDocument[]): YearOptions {
  const listDistinct = (years: string[]): string[] => [...new Set(years)].sort().reverse();
  return {
    calendarYears: listDistinct(documents.map(getCalendarYear)),
    taxYears: listDistinct(documents.map(({ taxYear }) => taxYear)),
  };
}
