import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { AppText } from '../common/AppText';

interface DetailRowProps {
  label: string;
  /** Text, or an element such as a `MoneyText` in the `label` variant. */
  value: string | ReactElement;
  /** A badge that follows the label. */
  badge?: ReactNode;
  isTotal?: boolean;
}

/** A label and its value. A value that does not fit beside the label moves below it. */
export function DetailRow({ label, value, badge, isTotal = false }: DetailRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <AppText
        variant="label"
        weight={isTotal ? 'semibold' : 'regular'}
        color={isTotal ? 'text' : 'textMuted'}
        style={styles.label}
      >
        {label}
      </AppText>
      {badge}
      <View style={styles.value}>
        {typeof value === 'string' ? (
          <AppText variant="label" weight="medium" align="right">
            {value}
          </AppText>
        ) : (
          value
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  label: { flexShrink: 1 },
  value: { flexShrink: 1, marginLeft: 'auto' },
});
