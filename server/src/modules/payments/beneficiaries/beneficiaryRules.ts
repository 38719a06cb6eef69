import { isSEPACountry, isValidBIC, validateIBAN, ValidationErrorsIBAN } from 'ibantools';

import type { FieldError } from '../../../http/ApiError.js';
import type { Schemas } from '../../../http/apiTypes.js';
import { normalizeLine } from '../../../text/pastedText.js';
import { createFieldErrors } from '../fieldErrors.js';

const MAX_NAME_LENGTH = 70;
const SORT_CODE_LENGTH = 6;
const ACCOUNT_NUMBER_LENGTH = 8;
/** Needs a separator after each word, because a real BIC can start with "BIC". */
const BIC_LABEL_PATTERN = /^\W*(?:(?:BIC|SWIFT|code)\W+)+/i;

export type BeneficiaryDetails = Schemas['BeneficiaryDetails'];

function normalizeBankCode(text: string | null | undefined): string | null {
  return text?.replaceAll(/[^\p{L}\p{N}]/gu, '').toUpperCase() || null;
}

export function normalizeBeneficiary(input: Schemas['BeneficiaryInput']): BeneficiaryDetails {
  return {
    name: normalizeLine(input.name),
    sortCode: normalizeBankCode(input.sortCode),
    accountNumber: normalizeBankCode(input.accountNumber),
    // The printed form of an IBAN starts with the word itself.
    iban: normalizeBankCode(input.iban)?.replace(/^IBAN/, '') || null,
    // With its label, an 8-character BIC would pass as another bank's of 11.
    bic: normalizeBankCode(input.bic?.replace(BIC_LABEL_PATTERN, '')),
  };
}

function checkName(name: string): FieldError[] {
  if (!/[\p{L}\p{N}]/u.test(name)) return createFieldErrors('name', 'required', 'has no letter or digit');
  if (name.length > MAX_NAME_LENGTH) {
    return createFieldErrors('name', 'too_long', `has length=${name.length}, over ${MAX_NAME_LENGTH}`);
  }
  if (/\p{Cc}/u.test(name)) return createFieldErrors('name', 'invalid_characters', 'has a control character');
  return [];
}

function checkDigits(field: string, value: string | null, digitCount: number): FieldError[] {
  if (value === null) return createFieldErrors(field, 'required', 'is required without iban');
  if (value.length === digitCount && /^\d+$/.test(value)) return [];
  return createFieldErrors(field, 'invalid', `must be ${digitCount} digits`);
}

function checkIban(iban: string): FieldError[] {
  const { valid: isValid, errorCodes } = validateIBAN(iban);
  const countryCode = iban.slice(0, 2);
  if (isValid) return [];
  if (errorCodes.includes(ValidationErrorsIBAN.NoIBANCountry)) {
    return createFieldErrors(
      'iban',
      'unknown_country',
      `has countryCode=${countryCode}, which issues no IBANs`,
    );
  }
  if (errorCodes.includes(ValidationErrorsIBAN.WrongBBANLength)) {
    return createFieldErrors('iban', 'invalid_length', `has length=${iban.length}, wrong for ${countryCode}`);
  }
  return createFieldErrors('iban', 'invalid', 'has an invalid structure or check digits');
}

function checkAccount({ sortCode, accountNumber, iban }: BeneficiaryDetails): FieldError[] {
  if (iban === null) {
    return [
      ...checkDigits('sortCode', sortCode, SORT_CODE_LENGTH),
      ...checkDigits('accountNumber', accountNumber, ACCOUNT_NUMBER_LENGTH),
    ];
  }
  if (sortCode !== null || accountNumber !== null) {
    return createFieldErrors('iban', 'conflicting', 'cannot be given with sortCode or accountNumber');
  }
  return checkIban(iban);
}

function checkBic({ iban, bic }: BeneficiaryDetails): FieldError[] {
  if (bic !== null)
    return isValidBIC(bic) ? [] : createFieldErrors('bic', 'invalid', 'is not an ISO 9362 code');
  const isRequired = iban !== null && validateIBAN(iban).valid && !isSEPACountry(iban.slice(0, 2));
  return isRequired ? createFieldErrors('bic', 'required', 'is required for an IBAN outside SEPA') : [];
}

export function checkBeneficiary(details: BeneficiaryDetails): FieldError[] {
  return [...checkName(details.name), ...checkAccount(details), ...checkBic(details)];
}
