import type { ReactElement } from 'react';

import { Card } from '../../components/common/Card';
import { QueryView } from '../../components/common/QueryView';
import type { Profile } from '../../services/api/api.generated';
import type { QueryResult } from '../../types/queryResult';
import { ClientDetails } from './ClientDetails';
import { ClientDetailsFailure } from './ClientDetailsFailure';
import { ClientDetailsSkeleton } from './ClientDetailsSkeleton';

/** Keeps the profile's loading and failure states inside the card, so that the settings below stay usable. */
export function ClientCard({ query }: { query: QueryResult<Profile> }): ReactElement {
  return (
    <Card isRaised>
      <QueryView
        query={query}
        skeleton={<ClientDetailsSkeleton />}
        renderFailure={() => <ClientDetailsFailure onRetry={query.refetch} />}
        isInsideGutter
      >
        {(profile) => <ClientDetails profile={profile} />}
      </QueryView>
    </Card>
  );
}
