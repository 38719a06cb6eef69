import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={16} color="negative" />
      <AppText role="alert" variant="footnote" color="negative" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  message: { flexShrink: 1 },
});
