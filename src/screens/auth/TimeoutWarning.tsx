import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { IconDisc } from '../../components/common/IconDisc';
import { DURATION_MS, SPACING } from '../../constants/layout';
import { BAR_MAX_FONT_SCALE } from '../../constants/typography';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useReportActivity } from '../../hooks/useReportActivity';
import { useAppSelector } from '../../store/hooks';
import { listTimeouts, type SessionTimeout } from '../../store/sessionTimeouts';
import { formatCount } from '../../utils/text';

const WARNING_SECONDS = 30;
const TICK_MS = 1000;

const WARNINGS: Record<SessionTimeout['kind'], { title: string; message: string }> = {
  idle: { title: 'Locking', message: 'You’ll need your PIN to carry on.' },
  absolute: { title: 'Signing out', message: 'Your session has reached its time limit.' },
  unfinished_sign_in: { title: 'Timing out', message: 'Finish this step, or you’ll need to start again.' },
};

/** Returns the seconds until `expiresAt` during the warning period, and null before it. */
function useWarningCountdown(expiresAt: number): number | null {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);

  const seconds = Math.ceil((expiresAt - now) / 1000);
  return seconds > 0 && seconds <= WARNING_SECONDS ? seconds : null;
}

/** Counts down the last seconds before a timeout. */
export function TimeoutWarning(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const reportActivity = useReportActivity();
  const session = useAppSelector((state) => state.session);
  // An unlocked cache stays open when the server's session ends.
  const timeout = listTimeouts(session).find(({ kind }) => kind === 'idle' || !session.isCacheUnlocked);
  const seconds = useWarningCountdown(timeout?.expiresAt ?? Infinity);
  const warning = timeout && seconds !== null ? WARNINGS[timeout.kind] : null;
  useAnnouncement(warning && `${warning.title} soon. ${warning.message}`);

  if (warning === null || seconds === null) return null;

  const canExtend = timeout?.kind === 'idle';
  return (
    <Animated.View
      entering={FadeInUp.duration(DURATION_MS.medium)}
      style={[styles.position, { top: insets.top + SPACING.sm }, !canExtend && styles.untouchable]}
    >
      <Card style={styles.card}>
        <View style={styles.row}>
          <IconDisc icon="time-outline" tone="warning" />
          <View style={styles.texts}>
            <AppText weight="semibold" isTabular maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
              {warning.title} in {formatCount(seconds, 'second')}
            </AppText>
            <AppText variant="footnote" color="textMuted" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
              {warning.message}
            </AppText>
          </View>
        </View>
        {canExtend && <Button label="Stay signed in" onPress={reportActivity} />}
      </Card>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  position: { position: 'absolute', left: SPACING.sm, right: SPACING.sm },
  untouchable: { pointerEvents: 'none' },
  card: { gap: SPACING.md, boxShadow: `0 8px 32px ${colors.backdrop}` },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: SPACING.xxs },
}));
