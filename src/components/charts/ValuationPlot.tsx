import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { AXIS_MAX_FONT_SCALE } from './axisLabels';
import { HorizontalAxis } from './HorizontalAxis';
import { VALUATION_PLOT_HEIGHT, type ValuationLayout } from './useValuationLayout';
import { ValueLine } from './ValueLine';

const VALUE_LABEL_HEIGHT = 22;

/** The line, grid and axes. It is memoized, so that a drag redraws none of them. */
export const ValuationPlot = memo(function ValuationPlot({
  layout,
}: {
  layout: ValuationLayout;
}): ReactElement {
  const { colors } = useTheme();

  return (
    <View>
      <Svg width="100%" height={VALUATION_PLOT_HEIGHT}>
        {layout.valueLabels.map(({ position }) => (
          <Line
            key={position}
            x2={layout.plotWidth - SPACING.xs}
            y1={position}
            y2={position}
            stroke={colors.border}
            strokeDasharray="3 4"
          />
        ))}
        <ValueLine coordinates={layout.coordinates} plotHeight={VALUATION_PLOT_HEIGHT} />
      </Svg>
      {layout.valueLabels.map(({ text, position }) => (
        <View key={position} style={[styles.valueLabel, { top: position - VALUE_LABEL_HEIGHT / 2 }]}>
          <AppText variant="caption" color="textMuted" isTabular maxFontSizeMultiplier={AXIS_MAX_FONT_SCALE}>
            {text}
          </AppText>
        </View>
      ))}
      <HorizontalAxis labels={layout.dateLabels} width={layout.chartWidth} gap={SPACING.xl} />
    </View>
  );
});

const styles = StyleSheet.create({
  valueLabel: { position: 'absolute', right: 0, height: VALUE_LABEL_HEIGHT, justifyContent: 'center' },
});
