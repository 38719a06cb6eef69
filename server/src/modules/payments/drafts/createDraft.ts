import { getBankDate } from '../../../calendar/calendarDates.js';
import type { ServerContext } from '../../../context.js';
import { runInTransaction, type Transaction } from '../../../database/runInTransaction.js';
import type { FieldError } from '../../../http/ApiError.js';
import type { Schemas } from '../../../http/apiTypes.js';
import { roundMoney } from '../../../money/rounding.js';
import { findCrossRate } from '../../rates/crossRates.js';
import { lockBeneficiary } from '../beneficiaries/beneficiaryRepository.js';
import {
  checkBeneficiary,
  normalizeBeneficiary,
  type BeneficiaryDetails,
} from '../beneficiaries/beneficiaryRules.js';
import { getCashBalance } from '../cashAccounts/cashAccountRepository.js';
import { createFieldErrors } from '../fieldErrors.js';
import { normalizeReference } from '../paymentRules.js';
import { getPayment } from '../paymentService.js';
import type { Payment } from '../presentPayment.js';
import { insertDraft } from './draftRepository.js';
import { validatePayment } from './validatePayment.js';

type PaymentInput = Schemas['PaymentInput'];

async function resolveBeneficiary(
  transaction: Transaction,
  userId: string,
  { beneficiaryId, beneficiary = { name: '' } }: PaymentInput,
): Promise<BeneficiaryDetails> {
  return beneficiaryId
    ? lockBeneficiary(transaction, userId, beneficiaryId)
    : normalizeBeneficiary(beneficiary);
}

function checkBeneficiaryFields(input: PaymentInput, details: BeneficiaryDetails): FieldError[] {
  if (input.beneficiaryId && input.beneficiary) {
    return createFieldErrors('beneficiaryId', 'conflicting', 'cannot be given with beneficiary');
  }
  if (!input.beneficiaryId && !input.beneficiary) {
    return createFieldErrors('beneficiaryId', 'required', 'is required without beneficiary');
  }
  return checkBeneficiary(details).map((error) => ({ ...error, field: `beneficiary.${error.field}` }));
}

export async function createDraft(
  context: ServerContext,
  userId: string,
  input: PaymentInput,
): Promise<Payment> {
  const createdAt = context.clock.now();
  const today = getBankDate(createdAt);
  const { amount, currency, executionDate } = input;
  const terms = { amount, currency, executionDate, reference: normalizeReference(input.reference) };

  const paymentId = await runInTransaction(context.pool, async (transaction) => {
    const account = await getCashBalance(transaction, userId, input.cashAccountId, today);
    const beneficiary = await resolveBeneficiary(transaction, userId, input);
    const rate = await findCrossRate(transaction, currency, account.currency, today);
    const debit = validatePayment(
      terms,
      { account, rate, today },
      checkBeneficiaryFields(input, beneficiary),
    );
    return insertDraft(transaction, {
      ...terms,
      ...debit,
      // Validation refused surplus decimals, so this only pads: 12.5 is stored as 12.50.
      amount: roundMoney(amount, currency),
      userId,
      cashAccountId: account.id,
      beneficiaryId: input.beneficiaryId ?? null,
      shouldSaveBeneficiary: !input.beneficiaryId && input.shouldSaveBeneficiary === true,
      beneficiary,
      createdAt,
    });
  });
  return getPayment(context, userId, paymentId);
}
