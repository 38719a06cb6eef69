import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Segments } from '../../../components/common/Segments';
import { FormTextField } from '../../../components/forms/FormTextField';
import { SPACING } from '../../../constants/layout';
import { useScaledWidth } from '../../../hooks/useScaledWidth';
import type { Option } from '../../../types/option';
import { INPUT_INSET } from '../common/inputInset';
import { formatIban, formatSortCode } from '../common/paymentText';
import { normalizeBankCode, type BeneficiaryValues } from './beneficiarySchema';

const ACCOUNT_TYPES: Option<BeneficiaryValues['accountType']>[] = [
  { value: 'uk', label: 'UK account' },
  { value: 'iban', label: 'International' },
];

// Autofill would offer the client's own details, and autocorrect would change a name.
const INPUT_PROPS = { autoComplete: 'off', autoCorrect: false, spellCheck: false } as const;
const NEXT_KEY_PROPS = { returnKeyType: 'next', submitBehavior: 'submit' } as const;

const IBAN_GLYPH_WIDTH = 8.7;

type BankCodeField = `beneficiary.${'sortCode' | 'accountNumber' | 'iban' | 'bic'}`;

interface BeneficiaryFieldsProps {
  /** Called by the return key of the last field. */
  onComplete: () => void;
}

/** The fields of the `beneficiary` value in the surrounding form. */
export function BeneficiaryFields({ onComplete }: BeneficiaryFieldsProps): ReactElement {
  const { control, getValues, setFocus, setValue } = useFormContext<{ beneficiary: BeneficiaryValues }>();
  const { field: accountType } = useController({ control, name: 'beneficiary.accountType' });
  const isUkAccount = accountType.value === 'uk';
  const iban = useWatch({ control, name: 'beneficiary.iban' });
  const isIbanClipped = iban.length * IBAN_GLYPH_WIDTH > useScaledWidth() - INPUT_INSET;

  function reformatField(name: BankCodeField, formatCode = (code: string): string => code): void {
    setValue(name, formatCode(normalizeBankCode(getValues(name))));
  }

  return (
    <View style={styles.fields}>
      <Segments options={ACCOUNT_TYPES} value={accountType.value} onChange={accountType.onChange} />
      <FormTextField
        {...INPUT_PROPS}
        {...NEXT_KEY_PROPS}
        control={control}
        name="beneficiary.name"
        label="Name"
        placeholder="As on their account"
        autoCapitalize="words"
        onSubmitEditing={() => setFocus(isUkAccount ? 'beneficiary.sortCode' : 'beneficiary.iban')}
      />
      {isUkAccount && (
        <>
          <FormTextField
            {...INPUT_PROPS}
            {...NEXT_KEY_PROPS}
            control={control}
            name="beneficiary.sortCode"
            label="Sort code"
            placeholder="6 digits"
            keyboardType="number-pad"
            onBlur={() => reformatField('beneficiary.sortCode', formatSortCode)}
            onSubmitEditing={() => setFocus('beneficiary.accountNumber')}
          />
          <FormTextField
            {...INPUT_PROPS}
            control={control}
            name="beneficiary.accountNumber"
            label="Account number"
            placeholder="8 digits"
            keyboardType="number-pad"
            returnKeyType="done"
            onBlur={() => reformatField('beneficiary.accountNumber')}
            onSubmitEditing={onComplete}
          />
        </>
      )}
      {!isUkAccount && (
        <>
          <FormTextField
            {...INPUT_PROPS}
            {...NEXT_KEY_PROPS}
            control={control}
            name="beneficiary.iban"
            label="IBAN"
            placeholder="Starts with a country code"
            hint={isIbanClipped ? iban : undefined}
            autoCapitalize="characters"
            onBlur={() => reformatField('beneficiary.iban', formatIban)}
            onSubmitEditing={() => setFocus('beneficiary.bic')}
          />
          <FormTextField
            {...INPUT_PROPS}
            control={control}
            name="beneficiary.bic"
            label="BIC"
            placeholder="8 or 11 characters"
            hint="The SWIFT code. Optional in most of Europe."
            autoCapitalize="characters"
            returnKeyType="done"
            onBlur={() => reformatField('beneficiary.bic')}
            onSubmitEditing={onComplete}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md, paddingBottom: SPACING.lg },
});
