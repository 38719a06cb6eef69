import Big from 'big.js';
import type { ReactElement } from 'react';

import { IconDisc } from '../../../components/common/IconDisc';
import { MoneyText } from '../../../components/common/MoneyText';
import { ListRow } from '../../../components/lists/ListRow';
import { useFigureMask } from '../../../contexts/AmountMaskContext';
import type { Transaction } from '../../../services/api/api.generated';
import { formatDate } from '../../../utils/dates';
import { formatMagnitude } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';
import { TRANSACTION_TYPES } from './transactionTypes';
import { useTransactionTexts } from './useTransactionTexts';

/** In a holding's list the instrument is known, so a row leads with what happened. */
export type TransactionScope = 'portfolio' | 'holding';

interface TransactionRowProps {
  transaction: Transaction;
  scope: TransactionScope;
  onPress: () => void;
}

export function TransactionRow({ transaction, scope, onPress }: TransactionRowProps): ReactElement {
  const maskFigure = useFigureMask();
  const { title } = useTransactionTexts(transaction);
  const { type, quantity, tradeDate, amount, currency } = transaction;
  const { label, icon, tone } = TRANSACTION_TYPES[type];

  const isTrade = type === 'buy' || type === 'sell';
  const action =
    isTrade && quantity !== null ? `${label} ${maskFigure(formatMagnitude(new Big(quantity)))}` : label;
  const texts =
    scope === 'holding'
      ? { title: action, subtitle: formatDate(tradeDate) }
      : { title, subtitle: joinDetails(action !== title && action, formatDate(tradeDate, 'dayMonth')) };

  return (
    <ListRow
      {...texts}
      leading={<IconDisc icon={icon} tone={tone} />}
      trailing={
        <MoneyText
          amount={amount}
          currency={currency}
          isSigned
          weight="semibold"
          color={new Big(amount).gt(0) ? 'positive' : 'text'}
        />
      }
      onPress={onPress}
    />
  );
}
