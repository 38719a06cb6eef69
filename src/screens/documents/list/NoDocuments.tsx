import type { ReactElement } from 'react';

import { ScrollContent } from '../../../components/common/ScrollContent';
import { StateView } from '../../../components/common/StateView';

export function NoDocuments({ onRefresh }: { onRefresh: () => unknown }): ReactElement {
  return (
    <ScrollContent onRefresh={onRefresh}>
      <StateView
        kind="empty"
        icon="document-text-outline"
        title="No documents yet"
        message="Statements, contract notes and tax documents will appear here as we issue them."
      />
    </ScrollContent>
  );
}
