import { useDeferredValue, useMemo, type ReactElement } from 'react';

import { StateView } from '../../../components/common/StateView';
import { GroupedList } from '../../../components/lists/GroupedList';
import { useIsOffline } from '../../../hooks/useIsOffline';
import type { ClientDocument, DocumentCategory } from '../../../services/api/api.generated';
import type { DocumentFilter } from '../../../types/documentsNavigation';
import { CategoryLinkRow } from './CategoryLinkRow';
import { filterDocuments, hasActiveFilter } from './documentFilters';
import { DocumentListHeader } from './DocumentListHeader';
import { DocumentRow } from './DocumentRow';
import { groupDocuments, type DocumentListItem } from './groupDocuments';

interface DocumentListProps {
  documents: ClientDocument[];
  filter: DocumentFilter;
  searchText: string;
  onOpen: (document: ClientDocument) => void;
  onSelectCategory: (category: DocumentCategory) => void;
  onClearFilters: () => void;
  onRefresh: () => unknown;
}

export function DocumentList({
  documents,
  filter,
  searchText,
  onOpen,
  onSelectCategory,
  onClearFilters,
  onRefresh,
}: DocumentListProps): ReactElement {
  const isOffline = useIsOffline();
  const deferredSearchText = useDeferredValue(searchText);
  const isFiltered = hasActiveFilter(filter, deferredSearchText);
  const matches = useMemo(
    () => filterDocuments(documents, filter, deferredSearchText),
    [documents, filter, deferredSearchText],
  );
  const groups = useMemo(
    () => groupDocuments(matches, { shouldTruncate: !isFiltered }),
    [matches, isFiltered],
  );

  function renderRow(item: DocumentListItem): ReactElement {
    if ('documentCount' in item)
      return <CategoryLinkRow link={item} onPress={() => onSelectCategory(item.category)} />;
    return <DocumentRow document={item} onPress={isOffline ? undefined : () => onOpen(item)} />;
  }

  if (matches.length === 0) {
    const action = { label: 'Show all documents', onPress: onClearFilters };
    const isEverythingRead = filter.isUnreadOnly && documents.every(({ readAt }) => readAt !== null);
    return isEverythingRead ? (
      <StateView
        kind="noMatches"
        icon="checkmark-done-outline"
        title="You’re up to date"
        message="You have no unread documents."
        action={action}
      />
    ) : (
      <StateView kind="noMatches" title="No matching documents" action={action} />
    );
  }

  return (
    <GroupedList
      groups={groups}
      renderRow={renderRow}
      onRefresh={onRefresh}
      scrollResetKey={JSON.stringify([filter, deferredSearchText])}
      ListHeaderComponent={
        <DocumentListHeader
          matchCount={isFiltered ? matches.length : null}
          isOffline={isOffline}
          onClearFilters={onClearFilters}
        />
      }
    />
  );
}
