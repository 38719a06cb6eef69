import type { ReactElement } from 'react';

import { useListPortfolioMaturitiesQuery } from '../../../services/api/api.generated';
import { MaturitiesView } from './MaturitiesView';

interface MaturitiesSegmentProps {
  portfolioId: string;
  onOpenHolding: (instrumentId: string) => void;
}

export function MaturitiesSegment({ portfolioId, onOpenHolding }: MaturitiesSegmentProps): ReactElement {
  const query = useListPortfolioMaturitiesQuery(portfolioId);
  return (
    <MaturitiesView
      query={query}
      hasPortfolioNames={false}
      onOpen={({ instrumentId }) => onOpenHolding(instrumentId)}
    />
  );
}
