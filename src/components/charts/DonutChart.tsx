import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import type { ShareChartProps } from './chartTypes';
import { Donut } from './Donut';
import { LegendRow } from './LegendRow';
import { useSelectedIndex } from './useSelectedIndex';

/** A donut and its legend, which share one selection. The legend moves below when it does not fit beside. */
export function DonutChart({ title, shares, currency }: ShareChartProps): ReactElement {
  const [selectedIndex, selectIndex] = useSelectedIndex(shares, 0);

  return (
    <View style={styles.chart}>
      <Donut
        title={title}
        shares={shares}
        currency={currency}
        selectedIndex={selectedIndex}
        onSelect={selectIndex}
      />
      <View role="radiogroup" aria-label={`${title} legend`} style={styles.legend}>
        {shares.map((share, index) => (
          <LegendRow
            key={share.label}
            share={share}
            currency={currency}
            isSelected={index === selectedIndex}
            onPress={() => selectIndex(index)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.lg + SPACING.xs,
    rowGap: SPACING.lg,
  },
  // The negative margin cancels the rows' padding, which aligns their text with the card's other content.
  legend: { flexGrow: 1, marginHorizontal: -SPACING.sm, marginVertical: -SPACING.xs },
});
