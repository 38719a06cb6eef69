import Big from 'big.js';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Field } from '../../../components/forms/Field';
import { TextField } from '../../../components/forms/TextField';
import { SPACING } from '../../../constants/layout';
import { FONTS } from '../../../constants/typography';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import type { AvailableCash, CashAccount } from '../../../services/api/api.generated';
import { getCurrencyDecimalCount, getCurrencySymbol } from '../../../utils/currencies';
import { CurrencyChip } from './CurrencyChip';
import { formatAmountText, parseAmount } from './parseAmount';
import { describeInsufficientFunds } from './paymentMessages';
import type { PaymentValues } from './paymentSchema';
import { useAmountFontSize } from './useAmountFontSize';

/** Only the server can compare an amount in another currency, because it holds the rates. */
function findFundsError(
  text: string,
  currency: string,
  balance: AvailableCash | undefined,
): string | undefined {
  const { amount } = parseAmount(text, currency);
  if (amount === undefined || balance?.currency !== currency) return undefined;
  return new Big(amount).gt(balance.availableCash) ? describeInsufficientFunds(balance, currency) : undefined;
}

interface AmountFieldProps {
  account: CashAccount | undefined;
  balance: AvailableCash | undefined;
}

export function AmountField({ account, balance }: AmountFieldProps): ReactElement {
  const { control, setFocus } = useFormContext<PaymentValues>();
  const {
    field: { ref, value: text, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'amount' });
  const { field: currencyField, fieldState: currencyState } = useController({ control, name: 'currency' });
  const currency = currencyField.value;
  const symbol = getCurrencySymbol(currency);
  const isLargeText = useIsLargeText();
  const fontSize = useAmountFontSize(symbol + text, { hasCurrencyChip: !isLargeText });
  const currencyChip = <CurrencyChip account={account} />;
  const isConverted = account !== undefined && account.currency !== currency;

  function showAmountAsRead(): void {
    onChange(formatAmountText(text, currency));
    onBlur();
  }

  return (
    <>
      <TextField
        ref={ref}
        label="Amount"
        value={text}
        placeholder={new Big(0).toFixed(getCurrencyDecimalCount(currency))}
        error={
          currencyState.error?.message ?? findFundsError(text, currency, balance) ?? fieldState.error?.message
        }
        hint={isConverted ? `You’ll see the cost in ${account.currency} before you confirm.` : undefined}
        keyboardType="decimal-pad"
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        allowFontScaling={false}
        onChangeText={onChange}
        onBlur={showAmountAsRead}
        onSubmitEditing={() => setFocus('reference')}
        style={[styles.input, { fontSize }]}
        leading={
          <AppText
            variant="amount"
            allowFontScaling={false}
            aria-hidden
            style={[styles.symbol, { fontSize }]}
          >
            {symbol}
          </AppText>
        }
        trailing={!isLargeText && currencyChip}
      />
      {isLargeText && (
        <Field label="Currency">
          <View style={styles.currency}>{currencyChip}</View>
        </Field>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 60, fontFamily: FONTS.serif },
  // Cancels the field's gap and the variant's line height, so that the symbol and the digits read as one amount.
  symbol: { marginRight: -SPACING.sm, lineHeight: undefined },
  currency: { alignItems: 'flex-start' },
});
