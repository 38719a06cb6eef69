import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { SelectChip } from '../../../components/forms/SelectChip';
import type { CashAccount } from '../../../services/api/api.generated';
import { listCurrencyOptions } from '../../../utils/listCurrencyOptions';
import { reformatAmountText } from './parseAmount';
import type { PaymentValues } from './paymentSchema';

export function CurrencyChip({ account }: { account: CashAccount | undefined }): ReactElement {
  const { control, getValues, setValue } = useFormContext<PaymentValues>();
  const { value: currency, onChange } = useController({ control, name: 'currency' }).field;

  function selectCurrency(nextCurrency: string): void {
    const amountText = reformatAmountText(getValues('amount'), currency, nextCurrency);
    onChange(nextCurrency);
    setValue('amount', amountText, { shouldValidate: amountText !== '' });
  }

  return (
    <SelectChip
      title="Currency"
      label={currency}
      options={listCurrencyOptions(account?.paymentCurrencies ?? [currency])}
      value={currency}
      onChange={selectCurrency}
    />
  );
}
