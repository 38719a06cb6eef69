import type { ReactElement } from 'react';

import { AllocationChart } from '../../components/charts/AllocationChart';
import { Card } from '../../components/common/Card';
import { SectionTitle } from '../../components/common/SectionTitle';
import type { AllocationSlice } from '../../services/api/api.generated';

interface AllocationSectionProps {
  allocation: readonly AllocationSlice[];
  reportingCurrency: string;
}

export function AllocationSection({
  allocation,
  reportingCurrency,
}: AllocationSectionProps): ReactElement | null {
  if (allocation.length === 0) return null;

  return (
    <>
      <SectionTitle title="Asset allocation" />
      <Card>
        <AllocationChart allocation={allocation} currency={reportingCurrency} />
      </Card>
    </>
  );
}
