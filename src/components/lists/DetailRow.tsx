import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { AppText } from '../common/AppText';

/** A longer label wraps to `WRAPPED_LABEL_WIDTH` before its value moves below it. */
const MAX_ONE_LINE_LABEL_LENGTH = 20;
const WRAPPED_LABEL_WIDTH = 104;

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
  const { fontScale } = useWindowDimensions();
  const isLabelLong = label.length > MAX_ONE_LINE_LABEL_LENGTH;

  return (
    <View accessible style={styles.row}>
      <AppText
        variant="label"
        weight={isTotal ? 'semibold' : 'regular'}
        color={isTotal ? 'text' : 'textMuted'}
        style={
          isLabelLong
            ? { flexGrow: 1, width: WRAPPED_LABEL_WIDTH * fontScale, maxWidth: '100%' }
            : styles.label
        }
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
