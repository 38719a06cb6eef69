import Big from 'big.js';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText, MAX_FONT_SCALE } from '../../../components/common/AppText';
import { SelectChip } from '../../../components/forms/SelectChip';
import { TextField } from '../../../components/forms/TextField';
import { SPACING } from '../../../constants/layout';
import { FONTS, TEXT_VARIANTS } from '../../../constants/typography';
import type { AvailableCash, CashAccount } from '../../../services/api/api.generated';
import { getCurrencyDecimalCount, getCurrencySymbol } from '../../../utils/currencies';
import { listCurrencyOptions } from '../../../utils/listCurrencyOptions';
import { formatAmountText, parseAmount } from './parseAmount';
import { describeInsufficientFunds } from './paymentMessages';
import type { PaymentValues } from './paymentSchema';

const GLYPH_WIDTH_EM = 0.54;
// The gutters and paddings on both sides of the input, and the currency chip without its label.
const FIXED_WIDTH = 148;
const CURRENCY_LABEL_WIDTH = 32;

/** Returns the largest font size, up to that of a headline amount, at which the field shows all of `text`. */
function useFittedFontSize(text: string): number {
  const { width, fontScale } = useWindowDimensions();
  const availableWidth = width - FIXED_WIDTH - CURRENCY_LABEL_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  const fittedSize = Math.floor(availableWidth / (text.length * GLYPH_WIDTH_EM));
  return Math.max(Math.min(fittedSize, TEXT_VARIANTS.amount.fontSize), TEXT_VARIANTS.caption.fontSize);
}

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
  const { control, setFocus, trigger } = useFormContext<PaymentValues>();
  const {
    field: { ref, value: text, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'amount' });
  const { field: currencyField, fieldState: currencyState } = useController({ control, name: 'currency' });
  const currency = currencyField.value;
  const symbol = getCurrencySymbol(currency);
  const fontSize = useFittedFontSize(symbol + text);
  const isConverted = account !== undefined && account.currency !== currency;

  function showAmountAsRead(): void {
    onChange(formatAmountText(text, currency));
    onBlur();
  }

  function selectCurrency(nextCurrency: string): void {
    currencyField.onChange(nextCurrency);
    if (text !== '') void trigger('amount');
  }

  return (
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
        <AppText variant="amount" allowFontScaling={false} aria-hidden style={[styles.symbol, { fontSize }]}>
          {symbol}
        </AppText>
      }
      trailing={
        <SelectChip
          title="Currency"
          label={currency}
          options={listCurrencyOptions(account?.paymentCurrencies ?? [currency])}
          value={currency}
          onChange={selectCurrency}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 60, fontFamily: FONTS.serif },
  // Cancels the field's gap, so that the symbol and the digits read as one amount.
  symbol: { marginRight: -SPACING.sm },
});
