import { addMinutes, subDays, subMinutes } from 'date-fns';

import { addCalendarDays, getBankDate } from '../../src/calendar/calendarDates.js';
import type { ServerContext } from '../../src/context.js';
import type { Schemas } from '../../src/http/apiTypes.js';
import { executePayment, rejectPayment } from '../../src/modules/payments/approvals/decisionService.js';
import { createBeneficiary } from '../../src/modules/payments/beneficiaries/beneficiaryService.js';
import { listCashAccounts } from '../../src/modules/payments/cashAccounts/cashAccountService.js';
import { createDraft } from '../../src/modules/payments/drafts/createDraft.js';
import { submitConfirmedDraft } from '../../src/modules/payments/drafts/submitDraft.js';
import { queueDuePayments } from '../../src/modules/payments/paymentJobs.js';
import { cancelPayment } from '../../src/modules/payments/paymentService.js';
import { SAMPLE_PAYMENTS, UNPAID_BENEFICIARY, type SamplePayment } from './samplePayments.js';
import { TEST_STAFF_NAME } from './testLogins.js';

const REJECT_REASON =
  'The beneficiary’s bank tells us that this account is closed. Please ask them for new details.';

/** Long enough for the job to queue a payment that is due. */
const STEP_MINUTES = 3;

function freezeClock(context: ServerContext, time: Date): ServerContext {
  return { ...context, clock: { now: () => time } };
}

async function advancePayment(
  context: ServerContext,
  userId: string,
  paymentId: string,
  status: Schemas['PaymentStatus'],
): Promise<void> {
  await queueDuePayments(context);
  if (status === 'cancelled') await cancelPayment(context, userId, paymentId);
  if (status === 'executed') await executePayment(context, TEST_STAFF_NAME, paymentId);
  if (status === 'rejected') await rejectPayment(context, TEST_STAFF_NAME, paymentId, REJECT_REASON);
}

async function seedPayment(
  context: ServerContext,
  userId: string,
  cashAccountId: string,
  { status, submittedDaysAgo, dueAfterDays, ...input }: SamplePayment,
): Promise<void> {
  const submittedAt = subMinutes(subDays(context.clock.now(), submittedDaysAgo), STEP_MINUTES);
  const submissionContext = freezeClock(context, submittedAt);
  const executionDate = addCalendarDays(getBankDate(submittedAt), dueAfterDays);
  const draft = await createDraft(submissionContext, userId, {
    ...input,
    cashAccountId,
    executionDate,
    shouldSaveBeneficiary: true,
  });
  await submitConfirmedDraft(submissionContext, userId, draft.id);
  await advancePayment(freezeClock(context, addMinutes(submittedAt, STEP_MINUTES)), userId, draft.id, status);
}

/** Creates beneficiaries and a payment in each status, through the services that the API uses. */
export async function seedPayments(context: ServerContext, userId: string): Promise<void> {
  const { items: accounts } = await listCashAccounts(context, userId);
  const account = accounts.find(
    ({ portfolioName, currency }) => portfolioName === 'Global Growth' && currency === 'GBP',
  );
  if (!account) throw new Error(`userId=${userId} has no GBP account in the portfolio Global Growth`);
  await createBeneficiary(context, userId, UNPAID_BENEFICIARY);
  for (const payment of SAMPLE_PAYMENTS) await seedPayment(context, userId, account.id, payment);
}
