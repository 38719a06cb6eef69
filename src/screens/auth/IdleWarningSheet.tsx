import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { IconDisc } from '../../components/common/IconDisc';
import { BottomSheet } from '../../components/modals/BottomSheet';
import { SPACING } from '../../constants/layout';
import { useReportActivity } from '../../hooks/useReportActivity';
import { formatCount } from '../../utils/text';
import { useTimeoutCountdown } from './useTimeoutCountdown';

/** Warns of the idle timeout. Any touch restarts that, and so closes the sheet. */
export function IdleWarningSheet(): ReactElement | null {
  const reportActivity = useReportActivity();
  const countdown = useTimeoutCountdown();
  if (countdown?.kind !== 'idle') return null;

  return (
    <BottomSheet isOpen title="Are you still there?" onClose={reportActivity}>
      <View style={styles.row}>
        <IconDisc icon="time-outline" tone="warning" size={48} />
        <View style={styles.texts}>
          <AppText variant="callout" weight="semibold" isTabular>
            Locking in {formatCount(countdown.seconds, 'second')}
          </AppText>
          <AppText variant="label" color="textMuted">
            You’ll then need your PIN.
          </AppText>
        </View>
      </View>
      <Button label="Stay signed in" onPress={reportActivity} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginBottom: SPACING.xl },
  texts: { flex: 1, gap: SPACING.xxs },
});
