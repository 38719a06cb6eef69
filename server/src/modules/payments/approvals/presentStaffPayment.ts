import type { Schemas } from '../../../http/apiTypes.js';
import { presentCommonFields } from '../presentPayment.js';
import type { FlaggedPayment } from './approvalRepository.js';

export type StaffPayment = Schemas['StaffPayment'];

export function presentStaffPayment(payment: FlaggedPayment): StaffPayment {
  return {
    ...presentCommonFields(payment),
    flags: payment.flags,
    clientNumber: payment.clientNumber,
    clientName: payment.clientName,
    debitAccount: { accountId: payment.accountExternalId, ibanOrAccount: payment.ibanOrAccount },
    bookedAt: payment.bookedAt?.toISOString() ?? null,
    history: payment.history.map((event) => ({
      ...event,
      occurredAt: new Date(event.occurredAt).toISOString(),
    })),
  };
}
