import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Notice } from '../../components/common/Notice';
import { StateView } from '../../components/common/StateView';
import { GroupedList } from '../../components/lists/GroupedList';
import { SPACING } from '../../constants/layout';
import type { SecurityEvent } from '../../services/api/api.generated';
import { formatDate } from '../../utils/dates';
import { groupItems } from '../../utils/groupItems';
import { SecurityEventRow } from './SecurityEventRow';

interface SecurityEventListProps {
  events: SecurityEvent[];
  onRefresh: () => unknown;
  onChangePassword: () => void;
}

export function SecurityEventList({
  events,
  onRefresh,
  onChangePassword,
}: SecurityEventListProps): ReactElement {
  if (events.length === 0) {
    return (
      <StateView
        kind="empty"
        icon="time-outline"
        title="No activity yet"
        message="Sign-ins and changes to your password or PIN will appear here."
      />
    );
  }

  return (
    <GroupedList
      groups={groupItems(events, ({ occurredAt }) => formatDate(occurredAt, 'weekdayDate'))}
      renderRow={(event) => <SecurityEventRow event={event} />}
      onRefresh={onRefresh}
      ListHeaderComponent={
        <Notice
          kind="info"
          title="Don’t recognise something?"
          message="Change your password, then tell your relationship manager."
          action={{ label: 'Change password', onPress: onChangePassword }}
          style={styles.notice}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: SPACING.sm, marginBottom: SPACING.lg },
});
