import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES, type Tone } from '../../constants/colors';
import { RADIUS, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface BadgeProps {
  label: string;
  tone: Tone;
  hasDot?: boolean;
}

export function Badge({ label, tone, hasDot = false }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {hasDot && <Icon name="ellipse" size={9} color={foreground} />}
      <AppText variant="caption" weight="semibold" color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderRadius: RADIUS.pill,
  },
});
