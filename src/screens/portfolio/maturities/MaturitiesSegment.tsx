import type { ReactElement } from 'react';

import { useRefetchOnScreenFocus } from '../../../hooks/useRefetchOnScreenFocus';
import { useListPortfolioMaturitiesQuery } from '../../../services/api/api.generated';
import { MaturitiesView } from './MaturitiesView';

interface MaturitiesSegmentProps {
  portfolioId: string;
  onOpenHolding: (instrumentId: string) => void;
  onRefreshHeader: () => unknown;
}

export function MaturitiesSegment({
  portfolioId,
  onOpenHolding,
  onRefreshHeader,
}: MaturitiesSegmentProps): ReactElement {
  const query = useListPortfolioMaturitiesQuery(portfolioId);
  useRefetchOnScreenFocus(query);

  return (
    <MaturitiesView
      query={query}
      hasPortfolioNames={false}
      onOpen={({ instrumentId }) => onOpenHolding(instrumentId)}
      onRefresh={() => Promise.all([query.refetch(), onRefreshHeader()])}
    />
  );
}
