import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import { formatPercent } from '../../utils/numbers';
import { joinLabels } from '../../utils/text';
import { AppText } from '../common/AppText';
import { MoneyText } from '../common/MoneyText';
import type { Share } from './chartTypes';
import { DONUT_SIZE, findSliceIndex, getSlicePath, getSlices } from './donutGeometry';

const VIEW_BOX = [-DONUT_SIZE / 2, -DONUT_SIZE / 2, DONUT_SIZE, DONUT_SIZE].join(' ');

interface DonutProps {
  title: string;
  shares: readonly Share[];
  currency: string;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** A ring of slices around the selected one's value. One gesture covers it: Android can miss a shape's `onPress`. */
export function Donut({ title, shares, currency, selectedIndex, onSelect }: DonutProps): ReactElement {
  const { colors } = useTheme();
  const slices = useMemo(() => getSlices(shares), [shares]);
  const tap = useMemo(
    () =>
      Gesture.Tap()
        .withTestId('donut-tap')
        .runOnJS(true)
        .onEnd((touch) => {
          const index = findSliceIndex(slices, touch);
          if (index !== null) onSelect(index);
        }),
    [slices, onSelect],
  );

  const selectedShare = shares[selectedIndex];
  const summary = joinLabels(...shares.map(({ label, percent }) => `${label} ${formatPercent(percent)}`));

  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View accessible role="img" aria-label={`${title}. ${summary}`} style={styles.donut}>
        <Svg width={DONUT_SIZE} height={DONUT_SIZE} viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
          {slices.map((slice, index) => (
            <Path
              key={slice.data.label}
              d={getSlicePath(slice, index === selectedIndex)}
              fill={colors[slice.data.color]}
            />
          ))}
        </Svg>
        {selectedShare && (
          <>
            <AppText variant="caption" color="textMuted" allowFontScaling={false}>
              {selectedShare.label}
            </AppText>
            <MoneyText
              amount={selectedShare.value}
              currency={currency}
              notation="compact"
              variant="callout"
              weight="semibold"
              allowFontScaling={false}
            />
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  donut: { width: DONUT_SIZE, height: DONUT_SIZE, alignItems: 'center', justifyContent: 'center' },
});
