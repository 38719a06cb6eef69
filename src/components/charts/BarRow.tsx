import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { ColorName } from '../../constants/colors';
import { RADIUS, SPACING } from '../../constants/layout';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext';
import { getCurrencySymbol } from '../../utils/currencies';
import { AppText, MAX_FONT_SCALE } from '../common/AppText';
import { MoneyText } from '../common/MoneyText';
import { PercentText } from '../common/PercentText';
import { useChartWidth } from './useChartWidth';

const AMOUNT_WIDTH = 60;
/** The width of a currency symbol's character, which an amount needs for each after the first. */
const SYMBOL_CHARACTER_WIDTH = 8;
const PERCENT_WIDTH = 54;
/** The least width of a track between the texts, with its gaps. */
const MIN_INLINE_TRACK_WIDTH = 72;

interface BarRowProps {
  label: string;
  amount: string | null;
  currency: string;
  /** The amounts of all rows of the chart. The largest magnitude fills the track. */
  allAmounts: readonly (string | null)[];
  percent?: string;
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
  const [width, handleLayout] = useChartWidth();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

  const amountWidth = AMOUNT_WIDTH + (getCurrencySymbol(currency).length - 1) * SYMBOL_CHARACTER_WIDTH;
  const textWidth = (labelWidth + amountWidth + (percent === undefined ? 0 : PERCENT_WIDTH)) * fontScale;
  const isTrackInline = width - textWidth >= MIN_INLINE_TRACK_WIDTH;

  const maxMagnitude = Math.max(...allAmounts.map((value) => Math.abs(Number(value))));
  const ratio = maxMagnitude === 0 ? 0 : Number(amount) / maxMagnitude;
  const backgroundColor = colors[ratio < 0 ? 'negative' : color];
  const track = (
    <View
      testID="bar-track"
      style={[styles.track, isTrackInline ? styles.inlineTrack : styles.fullWidthTrack]}
    >
      {ratio !== 0 && <View style={[styles.bar, { width: `${Math.abs(ratio) * 100}%`, backgroundColor }]} />}
    </View>
  );

  return (
    <View accessible onLayout={handleLayout}>
      <View style={styles.texts}>
        <AppText
          variant="label"
          weight="semibold"
          style={isTrackInline ? { minWidth: labelWidth * fontScale } : styles.labelAboveTrack}
        >
          {label}
        </AppText>
        {isTrackInline && track}
        <MoneyText
          amount={amount}
          currency={currency}
          notation="compact"
          variant="label"
          color="textMuted"
          align="right"
          style={isTrackInline && { minWidth: amountWidth * fontScale }}
        />
        {percent !== undefined && (
          <PercentText
            percent={percent}
            variant="label"
            weight="semibold"
            align="right"
            style={isTrackInline && { minWidth: PERCENT_WIDTH * fontScale }}
          />
        )}
      </View>
      {!isTrackInline && track}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    paddingVertical: 6,
  },
  labelAboveTrack: { marginRight: 'auto' },
  track: { height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.surfaceMuted },
  inlineTrack: { flex: 1 },
  fullWidthTrack: { width: '100%', marginBottom: SPACING.sm },
  bar: { minWidth: 4, height: '100%', borderRadius: RADIUS.pill },
}));
