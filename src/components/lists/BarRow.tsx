import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { ColorName } from '../../constants/colors';
import { RADIUS, SPACING } from '../../constants/layout';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { MoneyText } from '../common/MoneyText';
import { PercentText } from '../common/PercentText';

const AMOUNT_WIDTH = 60;
const PERCENT_WIDTH = 52;

interface BarRowProps {
  label: string;
  amount: string | null;
  currency: string;
  /** The amounts of all rows of the chart. The largest magnitude fills the track. */
  allAmounts: readonly (string | null)[];
  percent?: string | null;
  color?: ColorName;
  labelWidth?: number;
}

/** One row of a horizontal bar chart. A negative amount is drawn in the negative color, and a null one has no bar. */
export function BarRow({
  label,
  amount,
  currency,
  allAmounts,
  percent,
  color = 'chartLine',
  labelWidth = 40,
}: BarRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();

  const maxMagnitude = Math.max(...allAmounts.map((value) => Math.abs(Number(value))));
  const ratio = maxMagnitude === 0 ? 0 : Number(amount) / maxMagnitude;
  const backgroundColor = colors[ratio < 0 ? 'negative' : color];

  return (
    <View accessible style={styles.row}>
      <AppText variant="label" weight="semibold" style={{ minWidth: labelWidth * fontScale }}>
        {label}
      </AppText>
      <View style={styles.track}>
        {ratio !== 0 && (
          <View style={[styles.bar, { width: `${Math.abs(ratio) * 100}%`, backgroundColor }]} />
        )}
      </View>
      <MoneyText
        amount={amount}
        currency={currency}
        notation="compact"
        variant="label"
        color="textMuted"
        align="right"
        style={{ minWidth: AMOUNT_WIDTH * fontScale }}
      />
      {percent !== undefined && (
        <PercentText
          percent={percent}
          variant="label"
          weight="semibold"
          align="right"
          style={{ minWidth: PERCENT_WIDTH * fontScale }}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 32,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  track: {
    flexGrow: 1,
    flexBasis: 32,
    height: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  bar: { minWidth: 4, height: '100%', borderRadius: RADIUS.pill },
}));
