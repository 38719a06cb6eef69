import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Icon, type IconName } from '../../../components/common/Icon';
import { IconDisc } from '../../../components/common/IconDisc';
import { RADIUS, SPACING } from '../../../constants/layout';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import type { PaymentNotice, PaymentNoticeHighlight } from '../../../services/api/api.generated';

const ICONS: Record<PaymentNoticeHighlight['icon'], IconName> = {
  balance: 'pulse-outline',
  people: 'people-outline',
  calendar: 'calendar-outline',
  international: 'globe-outline',
  security: 'shield-checkmark-outline',
  information: 'information-circle-outline',
};

interface PaymentNoticeCardProps {
  notice: PaymentNotice;
  onDismiss: () => void;
}

export function PaymentNoticeCard({ notice, onDismiss }: PaymentNoticeCardProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  useAnnouncement(notice.title);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={notice.title}
      onAccessibilityEscape={onDismiss}
      style={styles.card}
    >
      <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.header}>
          {!isLargeText && <IconDisc icon="sparkles-outline" size={64} />}
          <AppText role="heading" variant="heading" align="center">
            {notice.title}
          </AppText>
        </View>
        {notice.highlights.map(({ icon, title, description }, index) => (
          <View key={index} accessible style={styles.highlight}>
            {!isLargeText && <Icon name={ICONS[icon]} size={24} color="primary" />}
            <View style={styles.texts}>
              <AppText weight="medium">{title}</AppText>
              <AppText variant="footnote" color="textMuted">
                {description}
              </AppText>
            </View>
          </View>
        ))}
      </ScrollView>
      <Button label="Dismiss" onPress={onDismiss} style={styles.button} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexShrink: 1, backgroundColor: colors.surface, borderRadius: RADIUS.sheet },
  content: { gap: SPACING.lg, padding: SPACING.xl, paddingBottom: SPACING.md },
  header: { alignItems: 'center', gap: SPACING.lg },
  highlight: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  button: { margin: SPACING.xl, marginTop: SPACING.md },
}));
