import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import type { ShareChartProps } from './chartTypes';
import { Donut } from './Donut';
import { LegendItem } from './LegendItem';
import { getLegendLayout, LEGEND_ITEM_PADDING } from './legendLayout';
import { useChartWidth } from './useChartWidth';
import { useSelectedIndex } from './useSelectedIndex';

/** A donut and its legend, which share one selection. */
export function DonutChart({ title, shares, currency }: ShareChartProps): ReactElement {
  const [selectedIndex, selectIndex] = useSelectedIndex(shares, 0);
  const [width, handleLayout] = useChartWidth();
  const { fontScale } = useWindowDimensions();
  const layout = getLegendLayout(shares.length, width, fontScale);

  return (
    <View onLayout={handleLayout} style={layout.isBesideDonut ? styles.row : styles.column}>
      <Donut
        title={title}
        shares={shares}
        currency={currency}
        selectedIndex={selectedIndex}
        onSelect={selectIndex}
      />
      <View
        role="radiogroup"
        aria-label={`${title} legend`}
        style={[styles.legend, { width: layout.columnCount * layout.columnWidth }]}
      >
        {shares.map((share, index) => (
          <LegendItem
            key={share.label}
            share={share}
            currency={currency}
            width={layout.columnWidth}
            isStacked={layout.areItemsStacked}
            isSelected={index === selectedIndex}
            onPress={() => selectIndex(index)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  column: { alignItems: 'center', gap: SPACING.md },
  // The negative margin cancels the items' padding, which aligns their text with the card's other content.
  legend: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -LEGEND_ITEM_PADDING },
});
