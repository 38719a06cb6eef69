import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Avatar } from '../../../components/common/Avatar';
import { MoneyText } from '../../../components/common/MoneyText';
import { GroupedList } from '../../../components/lists/GroupedList';
import { ListRow } from '../../../components/lists/ListRow';
import { SPACING } from '../../../constants/layout';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import type { PaymentPage, PaymentSummary } from '../../../services/api/api.generated';
import { groupItems } from '../../../utils/groupItems';
import { joinDetails } from '../../../utils/text';
import { isPaymentInProgress } from '../common/isPaymentInProgress';
import { PaymentStatusBadge } from '../common/PaymentStatusBadge';
import { formatPaymentDate } from '../common/paymentText';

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

function getGroupTitle(payment: PaymentSummary): string {
  return isPaymentInProgress(payment) ? 'In progress' : 'Completed';
}

export function PaymentList({
  pages,
  isLoadingMore,
  onSelect,
  ...listProps
}: PaymentListProps): ReactElement {
  const isNarrow = useIsNarrowWindow();
  // Not memoised: FlashList reports its end once per array, and must report it again after a refetch.
  const groups = groupItems(mergePages(pages), getGroupTitle);

  function renderRow(payment: ListedPayment): ReactElement {
    const details = [payment.dateText, payment.reference];
    return (
      <ListRow
        leading={!isNarrow && <Avatar name={payment.beneficiaryName} />}
        title={payment.beneficiaryName}
        subtitle={isNarrow ? details.join('\n') : joinDetails(...details)}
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
