import type { ReactElement } from 'react';

import { StateView } from '../../../components/common/StateView';

export function WithdrawnDocument({ onBack }: { onBack: () => void }): ReactElement {
  return (
    <StateView
      kind="noMatches"
      icon="document-outline"
      title="This document is no longer available"
      message="We’ve withdrawn it. Any replacement will appear in your documents."
      action={{ label: 'Back to documents', onPress: onBack }}
    />
  );
}
