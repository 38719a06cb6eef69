import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { IconDisc } from '../../../components/common/IconDisc';
import { RowGroup } from '../../../components/lists/RowGroup';
import type { CashAccount } from '../../../services/api/api.generated';
import type { Option } from '../../../types/option';
import { formatMoney } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { AvailableCashRow } from './AvailableCashRow';
import type { PaymentValues } from './paymentSchema';
import { PickerRow } from './PickerRow';
import type { LiveCash } from './useLiveCash';

interface AccountSectionProps {
  accounts: CashAccount[];
  /** Undefined when the selected account has closed. */
  account: CashAccount | undefined;
  liveCash: LiveCash;
}

function createOption(
  { id, portfolioName, currency, accountEnding }: CashAccount,
  availableCash: string,
): Option<string> {
  return {
    value: id,
    label: joinDetails(portfolioName, currency),
    description: joinDetails(`Ending ${accountEnding}`, `${formatMoney(availableCash, currency)} available`),
  };
}

export function AccountSection({ accounts, account, liveCash }: AccountSectionProps): ReactElement {
  const { control, getValues, setValue, trigger } = useFormContext<PaymentValues>();
  const { field, fieldState } = useController({ control, name: 'cashAccountId' });
  const options = accounts.map((item) => {
    const liveBalance = item === account ? liveCash.balance : undefined;
    return createOption(item, (liveBalance ?? item).availableCash);
  });

  function selectAccount(accountId: string): void {
    field.onChange(accountId);
    const currency = accounts.find(({ id }) => id === accountId)?.currency;
    // A typed amount keeps its currency, so that £500 never turns into $500 unnoticed.
    if (currency && getValues('amount') === '') setValue('currency', currency);
    // Validation clears what the server said about the previous account.
    else void trigger(['amount', 'currency']);
  }

  return (
    <RowGroup>
      <PickerRow
        label="Pay from"
        placeholder="Choose an account"
        missingOptionError="That account is no longer open. Choose another"
        leading={<IconDisc icon="wallet-outline" />}
        options={options}
        value={field.value}
        subtitle={account && `Account ending ${account.accountEnding}`}
        error={fieldState.error?.message}
        onChange={selectAccount}
      />
      {account && <AvailableCashRow {...liveCash} currency={account.currency} />}
    </RowGroup>
  );
}
