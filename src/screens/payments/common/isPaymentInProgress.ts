import type { PaymentStatus } from '../../../services/api/api.generated';

export function isPaymentInProgress({ status }: { status: PaymentStatus }): boolean {
  return status === 'submitted' || status === 'pending_approval';
}
