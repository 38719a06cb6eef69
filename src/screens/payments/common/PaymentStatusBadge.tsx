import type { ReactElement } from 'react';

import { Badge } from '../../../components/common/Badge';
import type { Tone } from '../../../constants/colors';
import type { PaymentStatus } from '../../../services/api/api.generated';

const BADGES: Record<PaymentStatus, { label: string; tone: Tone }> = {
  draft: { label: 'Draft', tone: 'neutral' },
  submitted: { label: 'Submitted', tone: 'primary' },
  pending_approval: { label: 'Pending approval', tone: 'warning' },
  executed: { label: 'Executed', tone: 'positive' },
  rejected: { label: 'Rejected', tone: 'negative' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export function PaymentStatusBadge({ status }: { status: PaymentStatus }): ReactElement {
  return <Badge {...BADGES[status]} />;
}
