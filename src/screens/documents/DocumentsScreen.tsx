import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { IconButton } from '../../components/common/IconButton';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { TitleHeader } from '../../components/common/TitleHeader';
import { SearchField } from '../../components/forms/SearchField';
import { useCachedDocuments } from '../../hooks/useCachedQueries';
import type { ClientDocument } from '../../services/api/api.generated';
import type { DocumentFilter } from '../../types/documentsNavigation';
import type { DocumentsScreenProps } from '../../types/mainTabNavigation';
import { DocumentFilterBar } from './list/DocumentFilterBar';
import { DocumentList } from './list/DocumentList';
import { DocumentListSkeleton } from './list/DocumentListSkeleton';
import { NoDocuments } from './list/NoDocuments';

const EMPTY_FILTER: DocumentFilter = {};

/** The route's parameters hold the filter, so that another tab can open the list already filtered. */
export function DocumentsScreen({ navigation, route }: DocumentsScreenProps<'Documents'>): ReactElement {
  const query = useCachedDocuments();
  const filter = route.params ?? EMPTY_FILTER;
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const hasDocuments = Boolean(query.data?.items.length);

  function clearFilters(): void {
    navigation.replaceParams(EMPTY_FILTER);
    setSearchText(null);
  }

  function openDocument({ id, title }: ClientDocument): void {
    Keyboard.dismiss();
    navigation.navigate('DocumentViewer', { documentId: id, title });
  }

  function renderDocuments(documents: ClientDocument[]): ReactElement {
    if (documents.length === 0) return <NoDocuments onRefresh={query.refetch} />;
    return (
      <>
        {searchText !== null && (
          <SearchField
            label="Search documents"
            value={searchText}
            onChangeText={setSearchText}
            onCancel={() => setSearchText(null)}
          />
        )}
        <DocumentFilterBar documents={documents} filter={filter} onChange={navigation.setParams} />
        <DocumentList
          documents={documents}
          filter={filter}
          searchText={searchText ?? ''}
          onOpen={openDocument}
          onSelectCategory={(category) => navigation.setParams({ category })}
          onClearFilters={clearFilters}
          onRefresh={query.refetch}
        />
      </>
    );
  }

  const searchButton = (
    <IconButton
      icon="search-outline"
      variant="onGradient"
      accessibilityLabel="Search"
      onPress={() => setSearchText('')}
    />
  );

  return (
    <Screen>
      <TitleHeader title="Documents" actions={hasDocuments && searchText === null && searchButton} />
      <QueryView
        query={query}
        skeleton={<DocumentListSkeleton />}
        errorTitle="We couldn’t load your documents"
      >
        {({ items }) => renderDocuments(items)}
      </QueryView>
    </Screen>
  );
}
