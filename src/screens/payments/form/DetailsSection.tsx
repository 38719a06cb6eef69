import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/common/Card';
import { DateField } from '../../../components/forms/DateField';
import { FormTextField } from '../../../components/forms/FormTextField';
import { SPACING } from '../../../constants/layout';
import type { AvailableCash, CashAccount } from '../../../services/api/api.generated';
import { AmountField } from './AmountField';
import { MAX_REFERENCE_LENGTH } from './paymentMessages';
import type { PaymentValues } from './paymentSchema';

interface DetailsSectionProps {
  account: CashAccount | undefined;
  balance: AvailableCash | undefined;
  minDate: string;
  maxDate: string;
}

export function DetailsSection({ account, balance, ...dateRange }: DetailsSectionProps): ReactElement {
  const { control } = useFormContext<PaymentValues>();
  const { field: date, fieldState: dateState } = useController({ control, name: 'executionDate' });

  return (
    <Card style={styles.card}>
      <AmountField account={account} balance={balance} />
      <FormTextField
        control={control}
        name="reference"
        label="Reference"
        placeholder="Shown on their statement"
        characterLimit={MAX_REFERENCE_LENGTH}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <DateField
        {...dateRange}
        label="Execution date"
        dateStyle="weekdayDate"
        value={date.value}
        error={dateState.error?.message}
        onChange={date.onChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
