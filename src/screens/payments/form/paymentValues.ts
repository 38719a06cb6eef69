import type { PaymentInput } from '../../../services/api/api.generated';
import { createBeneficiaryInput, createBeneficiaryValues } from '../beneficiaries/beneficiarySchema';
import { formatAmountText, parseAmount } from './parseAmount';
import { NEW_BENEFICIARY_ID, type PaymentValues } from './paymentSchema';
import type { PaymentFormData } from './usePaymentFormData';

function getInitialBeneficiaryId({ beneficiaries, sourcePayment }: PaymentFormData): string {
  if (sourcePayment)
    return beneficiaries.find(({ id }) => id === sourcePayment.beneficiaryId)?.id ?? NEW_BENEFICIARY_ID;
  return beneficiaries.length === 0 ? NEW_BENEFICIARY_ID : '';
}

export function createInitialValues(formData: PaymentFormData): PaymentValues {
  const { accounts, sourcePayment } = formData;
  const [firstAccount] = accounts;
  const beneficiaryId = getInitialBeneficiaryId(formData);
  return {
    cashAccountId: sourcePayment?.cashAccountId ?? firstAccount?.id ?? '',
    beneficiaryId,
    beneficiary: createBeneficiaryValues(
      beneficiaryId === NEW_BENEFICIARY_ID ? sourcePayment?.beneficiary : undefined,
    ),
    shouldSaveBeneficiary: sourcePayment === undefined,
    amount: sourcePayment ? formatAmountText(sourcePayment.amount, sourcePayment.currency) : '',
    currency: sourcePayment?.currency ?? firstAccount?.currency ?? '',
    reference: sourcePayment?.reference ?? '',
    executionDate:
      sourcePayment?.status === 'draft' ? sourcePayment.executionDate : formData.earliestExecutionDate,
  };
}

export function createPaymentInput({
  beneficiaryId,
  beneficiary,
  shouldSaveBeneficiary,
  ...terms
}: PaymentValues): PaymentInput {
  const { amount = terms.amount } = parseAmount(terms.amount, terms.currency);
  return beneficiaryId === NEW_BENEFICIARY_ID
    ? { ...terms, amount, beneficiary: createBeneficiaryInput(beneficiary), shouldSaveBeneficiary }
    : { ...terms, amount, beneficiaryId };
}
