import type { Payment, PaymentStatus } from '../../../services/api/api.generated';
import { formatDate } from '../../../utils/dates';
import { NOT_AVAILABLE } from '../../../utils/numbers';
import { joinLabels } from '../../../utils/text';
import { formatPaymentDate } from './paymentText';

export interface TimelineStep {
  title: string;
  caption: string;
  state: 'done' | 'current' | 'upcoming' | 'rejected' | 'cancelled';
}

const APPROVAL_TITLE = 'Approval by the bank';
const UPCOMING_EXECUTION: TimelineStep = { title: 'Executed', caption: 'After approval', state: 'upcoming' };

function formatEventTime({ history, currentDate }: Payment, status: PaymentStatus): string {
  const occurredAt = history.find((event) => event.status === status)?.occurredAt;
  if (occurredAt === undefined) return NOT_AVAILABLE;
  return joinLabels(formatPaymentDate(occurredAt, currentDate, 'dayMonth'), formatDate(occurredAt, 'time'));
}

function listStepsAfterSubmission(payment: Payment): TimelineStep[] {
  const caption = formatEventTime(payment, payment.status);
  switch (payment.status) {
    case 'draft':
    case 'submitted': {
      const dueDate = formatPaymentDate(payment.executionDate, payment.currentDate, 'weekdayDayMonth');
      return [{ title: APPROVAL_TITLE, caption: dueDate, state: 'upcoming' }, UPCOMING_EXECUTION];
    }
    case 'pending_approval':
      return [
        { title: APPROVAL_TITLE, caption: 'We’re checking it now', state: 'current' },
        UPCOMING_EXECUTION,
      ];
    case 'executed':
      return [
        { title: APPROVAL_TITLE, caption: 'Approved', state: 'done' },
        { title: 'Executed', caption, state: 'done' },
      ];
    case 'rejected':
      return [{ title: 'Rejected by the bank', caption, state: 'rejected' }];
    case 'cancelled':
      return [{ title: 'Cancelled by you', caption, state: 'cancelled' }];
  }
}

export function listTimelineSteps(payment: Payment): TimelineStep[] {
  return [
    { title: 'Submitted', caption: formatEventTime(payment, 'submitted'), state: 'done' },
    ...listStepsAfterSubmission(payment),
  ];
}
