import { useMemo, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Avatar } from '../../../components/common/Avatar';
import { MoneyText } from '../../../components/common/MoneyText';
import { GroupedList } from '../../../components/lists/GroupedList';
import { ListRow } from '../../../components/lists/ListRow';
import { SPACING } from '../../../constants/layout';
import type { PaymentPage, PaymentSummary } from '../../../services/api/api.generated';
import { groupItems } from '../../../utils/groupItems';
import { joinDetails } from '../../../utils/text';
import { PaymentStatusBadge } from '../common/PaymentStatusBadge';
import { formatPaymentDate } from '../common/paymentText';
import { useIsNarrowWindow } from './useIsNarrowWindow';

interface PaymentListProps {
  pages: PaymentPage[];
  isLoadingMore: boolean;
  onRefresh: () => unknown;
  onEndReached?: () => unknown;
  onSelect: (paymentId: string) => void;
}

type ListedPayment = PaymentSummary & { dateText: string };

/** A payment that completes between two page requests can arrive on both pages. The later copy wins. */
function mergePages(pages: PaymentPage[]): ListedPayment[] {
  const payments = pages.flatMap(({ items, currentDate }) =>
    items.map((item) => ({
      ...item,
      dateText: formatPaymentDate(item.executionDate, currentDate, 'dayMonth'),
    })),
  );
  return [...new Map(payments.map((payment) => [payment.id, payment])).values()];
}

function getGroupTitle({ status }: PaymentSummary): string {
  return status === 'submitted' || status === 'pending_approval' ? 'In progress' : 'Completed';
}

export function PaymentList({
  pages,
  isLoadingMore,
  onSelect,
  ...listProps
}: PaymentListProps): ReactElement {
  const isNarrow = useIsNarrowWindow();
  const groups = useMemo(() => groupItems(mergePages(pages), getGroupTitle), [pages]);

  function renderRow(payment: ListedPayment): ReactElement {
    return (
      <ListRow
        leading={!isNarrow && <Avatar name={payment.beneficiaryName} />}
        title={payment.beneficiaryName}
        subtitle={joinDetails(payment.dateText, payment.reference)}
        trailing={
          <>
            <MoneyText amount={payment.amount} currency={payment.currency} weight="semibold" />
            <PaymentStatusBadge status={payment.status} />
          </>
        }
        onPress={() => onSelect(payment.id)}
      />
    );
  }

  return (
    <GroupedList
      {...listProps}
      testID="payment-list"
      groups={groups}
      renderRow={renderRow}
      ListFooterComponent={
        isLoadingMore ? (
          <ActivityIndicator accessible accessibilityLabel="Loading more" style={styles.spinner} />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  spinner: { marginTop: SPACING.lg },
});
