import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Icon, type IconName } from '../../../components/common/Icon';
import type { ColorName } from '../../../constants/colors';
import { RADIUS, SPACING } from '../../../constants/layout';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import type { Payment } from '../../../services/api/api.generated';
import { joinLabels } from '../../../utils/text';
import { listTimelineSteps, type TimelineStep } from './timelineSteps';

const MARKERS: Record<TimelineStep['state'], { icon: IconName; color: ColorName; spokenState?: string }> = {
  done: { icon: 'checkmark-circle', color: 'positive', spokenState: 'done' },
  current: { icon: 'time', color: 'warning', spokenState: 'in progress' },
  upcoming: { icon: 'ellipse-outline', color: 'inputBorder', spokenState: 'not yet' },
  rejected: { icon: 'close-circle', color: 'negative' },
  cancelled: { icon: 'remove-circle', color: 'textMuted' },
};

export function PaymentTimeline({ payment }: { payment: Payment }): ReactElement {
  const styles = useStyles();
  const steps = listTimelineSteps(payment);

  return (
    <Card role="list">
      {steps.map(({ title, caption, state }, index) => {
        const { icon, color, spokenState } = MARKERS[state];
        const hasNextStep = index < steps.length - 1;
        return (
          <View
            key={title}
            accessible
            role="listitem"
            aria-label={joinLabels(title, spokenState, caption)}
            style={styles.step}
          >
            <View style={styles.track}>
              <Icon name={icon} size={24} color={color} />
              {hasNextStep && <View style={styles.connector} />}
            </View>
            <View style={[styles.texts, hasNextStep && styles.spaced]}>
              <AppText weight="medium">{title}</AppText>
              <AppText variant="footnote" color="textMuted">
                {caption}
              </AppText>
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  step: { flexDirection: 'row', gap: SPACING.md },
  track: { alignItems: 'center' },
  connector: {
    flex: 1,
    width: 2,
    marginVertical: SPACING.xxs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  texts: { flex: 1, paddingTop: SPACING.xxs },
  spaced: { paddingBottom: SPACING.md },
}));
