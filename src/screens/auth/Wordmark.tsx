import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Logo } from '../../components/common/Logo';
import { SPACING } from '../../constants/layout';

/** The logo with the bank's name: below it, or beside it where height is scarce. */
export function Wordmark({ isCompact = false }: { isCompact?: boolean }): ReactElement {
  return (
    <View style={[styles.wordmark, isCompact && styles.compact]}>
      <Logo size={isCompact ? 56 : 80} />
      <View>
        <AppText
          variant={isCompact ? 'title' : 'headline'}
          color="onGradient"
          align="center"
          allowFontScaling={false}
        >
          Wrenfield
        </AppText>
        <AppText
          variant="caption"
          color="logoGold"
          align="center"
          allowFontScaling={false}
          style={isCompact ? styles.compactTagline : styles.tagline}
        >
          PRIVATE BANKING
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  compact: { flexDirection: 'row' },
  tagline: { marginTop: SPACING.xxs, letterSpacing: 2.8 },
  compactTagline: { letterSpacing: 1.4 },
});
