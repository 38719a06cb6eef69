import { boolean, object, string, type ObjectSchema } from 'yup';

import { beneficiarySchema, type BeneficiaryValues } from '../beneficiaries/beneficiarySchema';
import { parseAmount } from './parseAmount';
import { normalizeReference } from './pastedText';
import { getAmountMessages, MAX_REFERENCE_LENGTH, PAYMENT_MESSAGES } from './paymentMessages';
import type { PaymentFormData } from './usePaymentFormData';

/** The `beneficiaryId` with which the form uses its own `beneficiary` fields. */
export const NEW_BENEFICIARY_ID = 'new';

const REFERENCE_PATTERN = /^[A-Za-z0-9 /?:().,'+&-]*$/;

export interface PaymentValues {
  cashAccountId: string;
  beneficiaryId: string;
  beneficiary: BeneficiaryValues;
  shouldSaveBeneficiary: boolean;
  /** As the client typed it. */
  amount: string;
  currency: string;
  reference: string;
  executionDate: string;
}

export function createPaymentSchema({
  accounts,
  beneficiaries,
}: PaymentFormData): ObjectSchema<PaymentValues> {
  const accountIds = accounts.map(({ id }) => id);
  const beneficiaryIds = [NEW_BENEFICIARY_ID, ...beneficiaries.map(({ id }) => id)];
  return object({
    cashAccountId: string().defined().oneOf(accountIds, PAYMENT_MESSAGES.cashAccountId),
    beneficiaryId: string().defined().oneOf(beneficiaryIds, PAYMENT_MESSAGES.beneficiaryId),
    beneficiary: beneficiarySchema.when('beneficiaryId', {
      is: NEW_BENEFICIARY_ID,
      otherwise: () => object(),
    }),
    shouldSaveBeneficiary: boolean().required(),
    amount: string()
      .defined()
      .test((text, { parent, createError }) => {
        const { errorCode } = parseAmount(text, parent.currency);
        return (
          errorCode === undefined || createError({ message: getAmountMessages(parent.currency)[errorCode] })
        );
      }),
    currency: string().required(),
    reference: string()
      .transform(normalizeReference)
      .required(PAYMENT_MESSAGES.reference.required)
      .max(MAX_REFERENCE_LENGTH, PAYMENT_MESSAGES.reference.too_long)
      .matches(REFERENCE_PATTERN, PAYMENT_MESSAGES.reference.invalid_characters),
    executionDate: string().required(),
  });
}
