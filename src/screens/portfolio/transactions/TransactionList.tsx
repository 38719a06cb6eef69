import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '../../../components/common/Notice';
import { GroupedList } from '../../../components/lists/GroupedList';
import { GroupLabel } from '../../../components/lists/GroupLabel';
import { ListSkeleton } from '../../../components/lists/ListSkeleton';
import { SPACING } from '../../../constants/layout';
import type { Transaction } from '../../../services/api/api.generated';
import { formatDate } from '../../../utils/dates';
import { groupItems } from '../../../utils/groupItems';
import { TransactionRow, type TransactionScope } from './TransactionRow';
import { TransactionSheet } from './TransactionSheet';
import type { NextPage } from './useTransactions';

interface TransactionListProps {
  scope: TransactionScope;
  transactions: Transaction[];
  nextPage: NextPage | null;
  header?: ReactElement;
  onRefresh: () => unknown;
}

export function TransactionList({
  scope,
  transactions,
  nextPage,
  header,
  onRefresh,
}: TransactionListProps): ReactElement {
  const [selectedTransaction, setSelectedTransaction] = useState<Transaction | null>(null);
  const groups = useMemo(
    () =>
      scope === 'portfolio' ? groupItems(transactions, getTradeMonth) : [{ title: '', items: transactions }],
    [scope, transactions],
  );

  return (
    <>
      <GroupedList
        testID="transaction-list"
        groups={groups}
        renderLabel={(month, isFirst) => (
          <GroupLabel label={formatDate(month, 'monthYear')} isFirst={isFirst} />
        )}
        renderRow={(transaction) => (
          <TransactionRow
            transaction={transaction}
            scope={scope}
            onPress={() => setSelectedTransaction(transaction)}
          />
        )}
        ListHeaderComponent={header}
        ListFooterComponent={
          nextPage && (
            <View style={styles.footer}>
              {nextPage.hasFailed ? (
                <Notice
                  kind="error"
                  message="We couldn’t load earlier transactions."
                  action={{ label: 'Retry', onPress: nextPage.load }}
                />
              ) : (
                <ListSkeleton rowCount={2} isInline />
              )}
            </View>
          )
        }
        onEndReached={nextPage?.hasFailed ? undefined : nextPage?.load}
        onRefresh={onRefresh}
      />
      {selectedTransaction && (
        <TransactionSheet transaction={selectedTransaction} onClose={() => setSelectedTransaction(null)} />
      )}
    </>
  );
}

function getTradeMonth({ tradeDate }: Transaction): string {
  return tradeDate.slice(0, 'YYYY-MM'.length);
}

const styles = StyleSheet.create({
  footer: { marginTop: SPACING.lg },
});
