import type { ReactElement } from 'react';

import { BackHeader } from '../../components/common/BackHeader';
import { Screen } from '../../components/common/Screen';
import { useCachedDocuments } from '../../hooks/useCachedQueries';
import type { DocumentsScreenProps } from '../../types/mainTabNavigation';
import { DocumentViewer } from './viewer/DocumentViewer';
import { WithdrawnDocument } from './viewer/WithdrawnDocument';

export function DocumentViewerScreen({
  navigation,
  route,
}: DocumentsScreenProps<'DocumentViewer'>): ReactElement {
  const { documentId, title } = route.params;
  // A refresh that no longer lists the document closes its viewer, which deletes the file.
  const document = useCachedDocuments().data?.items.find(({ id }) => id === documentId);

  if (document) return <DocumentViewer key={document.id} document={document} onBack={navigation.goBack} />;
  return (
    <Screen>
      <BackHeader title={title} onBack={navigation.goBack} />
      <WithdrawnDocument onBack={navigation.goBack} />
    </Screen>
  );
}
