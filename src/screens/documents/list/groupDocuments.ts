import type { ClientDocument, DocumentCategory } from '../../../services/api/api.generated';
import type { ItemGroup } from '../../../utils/groupItems';
import { CATEGORY_ORDER, DOCUMENT_CATEGORIES } from '../documentCategories';

const PREVIEW_DOCUMENT_COUNT = 3;

/** The row that ends a truncated group. */
export interface CategoryLink {
  id: string;
  category: DocumentCategory;
  documentCount: number;
  hiddenUnreadCount: number;
}

export type DocumentListItem = ClientDocument | CategoryLink;

function truncateGroup(category: DocumentCategory, documents: ClientDocument[]): DocumentListItem[] {
  const hiddenDocuments = documents.slice(PREVIEW_DOCUMENT_COUNT);
  // The link takes as much space as one document.
  if (hiddenDocuments.length <= 1) return documents;

  const hiddenUnreadCount = hiddenDocuments.filter(({ readAt }) => readAt === null).length;
  const link = { id: category, category, documentCount: documents.length, hiddenUnreadCount };
  return [...documents.slice(0, PREVIEW_DOCUMENT_COUNT), link];
}

/**
 * Groups `documents` by category, keeping their order. `shouldTruncate` shortens each group to its first few,
 * so that years of statements do not push the other categories off the screen.
 */
export function groupDocuments(
  documents: ClientDocument[],
  { shouldTruncate }: { shouldTruncate: boolean },
): ItemGroup<DocumentListItem>[] {
  return CATEGORY_ORDER.flatMap((category) => {
    const members = documents.filter((document) => document.category === category);
    if (members.length === 0) return [];

    const isOnlyGroup = members.length === documents.length;
    const items = shouldTruncate && !isOnlyGroup ? truncateGroup(category, members) : members;
    return { title: DOCUMENT_CATEGORIES[category].label, items };
  });
}
