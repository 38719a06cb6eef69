import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES, type Tone } from '../../constants/colors';
import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { Icon, type IconName } from './Icon';

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ icon, tone = 'primary', size = 40 }: IconDiscProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: colors[background] }]}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
