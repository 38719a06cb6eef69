import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { TONES } from '../../constants/colors';
import { RADIUS, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { joinLabels } from '../../utils/text';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextLink } from './TextLink';

const KINDS = {
  info: { icon: 'information-circle-outline', ...TONES.primary },
  success: { icon: 'checkmark-circle-outline', ...TONES.positive },
  warning: { icon: 'warning-outline', ...TONES.warning },
  error: { icon: 'alert-circle-outline', ...TONES.negative },
} as const;

interface NoticeProps {
  kind: keyof typeof KINDS;
  /** A bold first sentence. */
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Notice({ kind, title, message, action, style }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { icon, foreground, background } = KINDS[kind];
  const isAlert = kind !== 'info';
  useAnnouncement(isAlert ? joinLabels(title, message) : null);

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }, style]}>
      <Icon name={icon} color={foreground} />
      <View style={styles.body}>
        <AppText role={isAlert ? 'alert' : undefined} variant="label" color={foreground} style={styles.text}>
          {title !== undefined && (
            <AppText variant="label" weight="semibold" color={foreground}>
              {title}{' '}
            </AppText>
          )}
          {message}
        </AppText>
        {action && <TextLink {...action} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.control },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  // A short action fits beside the text, and a longer one wraps below it.
  text: { flexGrow: 1, width: '74%' },
  action: { marginVertical: -SPACING.md },
});
