import { describe, expect, it } from 'vitest';

import { checkBeneficiary, normalizeBeneficiary } from './beneficiaryRules.js';

const UK_ACCOUNT = { sortCode: '401276', accountNumber: '31926819' };
const EMIRATI_IBAN = 'AE070331234567890123456';

function listErrors(input) {
  const fieldErrors = checkBeneficiary(normalizeBeneficiary({ name: 'Atelier Morel', ...input }));
  return fieldErrors.map(({ field, code }) => `${field}:${code}`);
}

describe('normalizeBeneficiary', () => {
  it.each(['40-12-76', '40 12 76', '40–12–76', '40.12.76', '\u202a401276\u202c\n'])(
    'reads the sort code %j',
    (sortCode) => {
      expect(normalizeBeneficiary({ name: 'A', sortCode }).sortCode).toBe('401276');
    },
  );

  it.each([
    'gb29 nwbk 6016 1331 9268 19',
    'GB29-NWBK-6016-1331-9268-19',
    'IBAN: GB29\u00a0NWBK60161331926819',
  ])('reads the IBAN %j', (iban) => {
    expect(normalizeBeneficiary({ name: 'A', iban }).iban).toBe('GB29NWBK60161331926819');
  });

  it.each(['BIC: BOMLAEAD', 'swift bomlaead', 'SWIFT/BIC code: BOML AE AD'])('reads the BIC %j', (bic) => {
    expect(normalizeBeneficiary({ name: 'A', bic }).bic).toBe('BOMLAEAD');
  });

  it('keeps a BIC that starts with the letters BIC', () => {
    expect(normalizeBeneficiary({ name: 'A', bic: 'BICS PA PA' }).bic).toBe('BICSPAPA');
  });

  it('treats a blank BIC as absent', () => {
    expect(normalizeBeneficiary({ name: 'A', bic: ' ' }).bic).toBeNull();
  });

  it('removes surplus spaces and direction controls from a name', () => {
    expect(normalizeBeneficiary({ name: ' Pell  &\n\u202eWyatt ' }).name).toBe('Pell & Wyatt');
  });
});

describe('checkBeneficiary', () => {
  it.each([
    ['a UK account', UK_ACCOUNT],
    ['a SEPA IBAN without a BIC', { iban: 'FR1420041010050500013M02606' }],
    ['an IBAN outside SEPA with a BIC', { iban: EMIRATI_IBAN, bic: 'boml ae ad' }],
    ['a name outside the Latin script', { ...UK_ACCOUNT, name: '王伟' }],
  ])('accepts %s', (_description, input) => {
    expect(listErrors(input)).toEqual([]);
  });

  it.each([
    ['a blank name', { ...UK_ACCOUNT, name: ' ' }, 'name:required'],
    ['a name of 71 characters', { ...UK_ACCOUNT, name: 'a'.repeat(71) }, 'name:too_long'],
    ['a control character in a name', { ...UK_ACCOUNT, name: 'A\u0007' }, 'name:invalid_characters'],
    ['a sort code of 5 digits', { ...UK_ACCOUNT, sortCode: '40127' }, 'sortCode:invalid'],
    ['a letter in a sort code', { ...UK_ACCOUNT, sortCode: '4O-12-76' }, 'sortCode:invalid'],
    ['an account number of 7 digits', { ...UK_ACCOUNT, accountNumber: '3192681' }, 'accountNumber:invalid'],
    ['a sort code alone', { sortCode: '401276' }, 'accountNumber:required'],
    ['an IBAN that fails mod-97', { iban: 'GB28NWBK60161331926819' }, 'iban:invalid'],
    // These three pass mod-97.
    ['an IBAN of a country without IBANs', { iban: 'US64SVBKUS6S3300958879' }, 'iban:unknown_country'],
    ['an IBAN of the wrong length', { iban: 'GB96BARC202015300934591' }, 'iban:invalid_length'],
    ['an IBAN of the wrong structure', { iban: 'GB12BARC20201530093A59' }, 'iban:invalid'],
    ['an IBAN beside a UK account', { ...UK_ACCOUNT, iban: 'GB29NWBK60161331926819' }, 'iban:conflicting'],
    ['an IBAN outside SEPA without a BIC', { iban: EMIRATI_IBAN }, 'bic:required'],
    ['a malformed optional BIC', { ...UK_ACCOUNT, bic: 'NWBK' }, 'bic:invalid'],
  ])('refuses %s', (_description, input, expectedError) => {
    expect(listErrors(input)).toEqual([expectedError]);
  });
});
