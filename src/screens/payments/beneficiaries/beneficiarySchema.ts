import { object, string, type InferType, type StringSchema } from 'yup';

import type { BeneficiaryDetails, BeneficiaryInput } from '../../../services/api/api.generated';
import { formatIban, formatSortCode } from '../common/paymentText';

const MAX_NAME_LENGTH = 70;
/** The word before a printed IBAN, which has at least 15 characters. A BIC may start with these letters. */
const IBAN_PREFIX_PATTERN = /^IBAN(?=.{15})/;

/** The client's words for each field error, whether the app or the server finds it. */
export const BENEFICIARY_MESSAGES = {
  'beneficiary.name': {
    required: 'Enter the name on their account',
    too_long: `Enter ${MAX_NAME_LENGTH} characters or fewer`,
    invalid_characters: 'Type the name again, without hidden characters',
    duplicate: 'You’ve already saved this name with these bank details',
  },
  'beneficiary.sortCode': 'Enter a 6-digit sort code',
  'beneficiary.accountNumber': 'Enter an 8-digit account number',
  'beneficiary.iban': {
    required: 'Enter the IBAN',
    unknown_country: 'Enter an IBAN that starts with its country code, like FR',
    invalid_length: 'Check the IBAN: it’s the wrong length for its country',
    invalid: 'Check the IBAN for a mistyped character',
  },
  'beneficiary.bic': {
    required: 'Enter the BIC. Banks in this country need one',
    invalid: 'Enter a BIC of 8 or 11 characters, like BNPAFRPP',
  },
};

export function normalizeBankCode(text: string): string {
  return text
    .replace(/[^\p{L}\p{N}]/gu, '')
    .toUpperCase()
    .replace(IBAN_PREFIX_PATTERN, '');
}

function createUkDigitsSchema(digitCount: number, message: string): StringSchema<string> {
  const pattern = new RegExp(`^\\d{${digitCount}}$`);
  return string()
    .defined()
    .when('accountType', {
      is: 'uk',
      then: (schema) => schema.test('digits', message, (text) => pattern.test(normalizeBankCode(text))),
    });
}

export const beneficiarySchema = object({
  name: string()
    .trim()
    .required(BENEFICIARY_MESSAGES['beneficiary.name'].required)
    .max(MAX_NAME_LENGTH, BENEFICIARY_MESSAGES['beneficiary.name'].too_long),
  accountType: string<'uk' | 'iban'>().required(),
  sortCode: createUkDigitsSchema(6, BENEFICIARY_MESSAGES['beneficiary.sortCode']),
  accountNumber: createUkDigitsSchema(8, BENEFICIARY_MESSAGES['beneficiary.accountNumber']),
  iban: string()
    .defined()
    .when('accountType', {
      is: 'iban',
      then: (schema) => schema.matches(/\d/, BENEFICIARY_MESSAGES['beneficiary.iban'].required),
    }),
  bic: string().defined(),
});

export type BeneficiaryValues = InferType<typeof beneficiarySchema>;

export function createBeneficiaryValues(details?: BeneficiaryDetails): BeneficiaryValues {
  return {
    name: details?.name ?? '',
    accountType: details?.iban ? 'iban' : 'uk',
    sortCode: formatSortCode(details?.sortCode ?? ''),
    accountNumber: details?.accountNumber ?? '',
    iban: formatIban(details?.iban ?? ''),
    bic: details?.bic ?? '',
  };
}

/** Leaves out the fields of the account type that is not selected. */
export function createBeneficiaryInput({
  name,
  accountType,
  sortCode,
  accountNumber,
  iban,
  bic,
}: BeneficiaryValues): BeneficiaryInput {
  return accountType === 'uk' ? { name, sortCode, accountNumber } : { name, iban, bic };
}
