import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { IconDisc } from '../../../components/common/IconDisc';
import { MoneyText } from '../../../components/common/MoneyText';
import { DetailRow } from '../../../components/lists/DetailRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import { SPACING } from '../../../constants/layout';
import { useFigureMask } from '../../../contexts/AmountMaskContext';
import type { Transaction } from '../../../services/api/api.generated';
import { formatDate } from '../../../utils/dates';
import { formatQuantity } from '../../../utils/numbers';
import { TRANSACTION_TYPES } from './transactionTypes';
import { useTransactionTexts } from './useTransactionTexts';

interface TransactionSheetProps {
  transaction: Transaction;
  onClose: () => void;
}

export function TransactionSheet({ transaction, onClose }: TransactionSheetProps): ReactElement {
  const maskFigure = useFigureMask();
  const { title, description } = useTransactionTexts(transaction);
  const { quantity, isin } = transaction;
  const { label, icon, tone } = TRANSACTION_TYPES[transaction.type];

  return (
    <BottomSheet isOpen title={label} onClose={onClose}>
      <View style={styles.summary}>
        <IconDisc icon={icon} tone={tone} size={56} />
        <MoneyText
          amount={transaction.amount}
          currency={transaction.currency}
          isSigned
          variant="amount"
          style={styles.amount}
        />
        <AppText weight="medium" color="textMuted" align="center">
          {title}
        </AppText>
      </View>
      <RowGroup>
        {description !== null && description !== title && (
          <DetailRow label="Description" value={description} />
        )}
        {quantity !== null && <DetailRow label="Quantity" value={maskFigure(formatQuantity(quantity))} />}
        <DetailRow label="Trade date" value={formatDate(transaction.tradeDate)} />
        <DetailRow label="Value date" value={formatDate(transaction.valueDate)} />
        {isin !== null && <DetailRow label="ISIN" value={isin} />}
        <DetailRow label="Reference" value={transaction.reference} />
      </RowGroup>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', marginBottom: SPACING.lg },
  amount: { marginTop: SPACING.sm },
});
