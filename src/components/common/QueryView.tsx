import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useIsOffline } from '../../hooks/useIsOffline';
import { toApiError } from '../../services/api/apiError';
import { getErrorMessage } from '../../services/api/errorMessages';
import type { QueryResult } from '../../types/queryResult';
import { Notice } from './Notice';
import { StateView } from './StateView';

interface QueryViewProps<Data> {
  query: QueryResult<Data>;
  skeleton: ReactNode;
  errorTitle?: string;
  /** Shows the previous argument's data while a new argument loads, in place of the skeleton. */
  shouldKeepPreviousData?: boolean;
  /** Whether the parent already provides the gutter around the notice of a failed refresh. */
  isInsideGutter?: boolean;
  /** Wraps the error and offline states, for example in a card. */
  renderFailure?: (stateView: ReactElement) => ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, or its loading, error or offline state. A failed refresh keeps the data. */
export function QueryView<Data>({
  query,
  skeleton,
  errorTitle,
  shouldKeepPreviousData = false,
  isInsideGutter = false,
  renderFailure = (stateView) => stateView,
  children,
}: QueryViewProps<Data>): ReactNode {
  const isOffline = useIsOffline();
  const { error, isFetching } = query;
  const data = shouldKeepPreviousData && isFetching ? query.data : query.currentData;
  const errorCode = error === undefined || isFetching ? null : toApiError(error).code;
  // A request that the lock cancelled is sent again after PIN entry.
  const hasFailed = errorCode !== null && errorCode !== 'cancelled';
  const retryAction = { label: 'Retry', onPress: () => query.refetch() };

  // A closed holding or portfolio has no figures to keep, and no retry would restore it.
  if (errorCode === 'not_found') return renderFailure(<StateView kind="notFound" />);
  if (data !== undefined) {
    return (
      <>
        {hasFailed && !isOffline && (
          <Notice
            kind="warning"
            title="We couldn’t refresh this."
            message="It may be out of date."
            action={retryAction}
            style={isInsideGutter ? styles.noticeInsideGutter : styles.notice}
          />
        )}
        {children(data)}
      </>
    );
  }
  if (isOffline) return renderFailure(<StateView kind="offline" />);
  if (!hasFailed) return skeleton;

  return renderFailure(
    <StateView kind="error" title={errorTitle} message={getErrorMessage(error)} action={retryAction} />,
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
  noticeInsideGutter: { marginBottom: SPACING.md },
});
