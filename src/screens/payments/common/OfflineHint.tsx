import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { SPACING } from '../../../constants/layout';
import { BAR_MAX_FONT_SCALE } from '../../../constants/typography';
import { useIsOffline } from '../../../hooks/useIsOffline';

/** Says why the controls beside it are disabled, for as long as the app is offline. */
export function OfflineHint({
  message = 'Payments need a connection.',
}: {
  message?: string;
}): ReactElement | null {
  const isOffline = useIsOffline();
  if (!isOffline) return null;
  return (
    <View style={styles.hint}>
      <Icon name="cloud-offline-outline" size={16} color="textMuted" />
      <AppText
        variant="footnote"
        color="textMuted"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  message: { flexShrink: 1 },
});
