import { useEffect, type ReactElement } from 'react';

import { MoneyText } from '../../../components/common/MoneyText';
import { Skeleton } from '../../../components/common/Skeleton';
import { DetailRow } from '../../../components/lists/DetailRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { useLazyGetAvailableCashQuery } from '../../../services/api/paymentsApi';

interface RemainingCashCardProps {
  cashAccountId: string;
  currency: string;
}

/** Never shows the cached figure, which dates from before the payment. */
export function RemainingCashCard({ cashAccountId, currency }: RemainingCashCardProps): ReactElement {
  const [fetchAvailableCash, { data, isFetching, isUninitialized, isError }] = useLazyGetAvailableCashQuery();
  useEffect(() => void fetchAvailableCash(cashAccountId), [fetchAvailableCash, cashAccountId]);
  const amount = data && !isError ? data.availableCash : null;

  return (
    <RowGroup>
      <DetailRow
        label="Available cash now"
        value={
          isUninitialized || isFetching ? (
            <Skeleton width={88} />
          ) : (
            <MoneyText amount={amount} currency={currency} variant="label" weight="medium" />
          )
        }
      />
    </RowGroup>
  );
}
