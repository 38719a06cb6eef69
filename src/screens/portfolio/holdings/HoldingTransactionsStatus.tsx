import type { ReactElement } from 'react';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { QueryView } from '../../../components/common/QueryView';
import { ListSkeleton } from '../../../components/lists/ListSkeleton';
import type { Transaction } from '../../../services/api/api.generated';
import type { QueryResult } from '../../../types/queryResult';

/** The loading, error, offline and empty states of a holding's transactions. */
export function HoldingTransactionsStatus({ query }: { query: QueryResult<Transaction[]> }): ReactElement {
  return (
    <QueryView
      query={query}
      skeleton={<ListSkeleton rowCount={2} isInline />}
      errorTitle="We couldn’t load the transactions"
      isInsideGutter
    >
      {(transactions) =>
        transactions.length === 0 && (
          <Card>
            <AppText variant="label" color="textMuted" align="center">
              No transactions for this holding yet
            </AppText>
          </Card>
        )
      }
    </QueryView>
  );
}
