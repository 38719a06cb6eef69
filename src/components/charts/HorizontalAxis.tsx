import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { AXIS_MAX_FONT_SCALE, estimateMaxLabelWidth, selectSpacedLabels, type AxisLabel } from './axisLabels';

interface HorizontalAxisProps {
  /** Every label that the axis could show. It leaves out those that would collide. */
  labels: readonly AxisLabel[];
  width: number;
  /** The least space between two labels. */
  gap: number;
}

export function HorizontalAxis({ labels, width, gap }: HorizontalAxisProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const labelWidth = estimateMaxLabelWidth(labels, fontScale);
  const boxWidth = labelWidth + SPACING.xs;

  return (
    <View style={styles.axis}>
      {selectSpacedLabels(labels, { axisWidth: width, labelWidth, gap }).map(({ text, position }) => (
        <AppText
          key={position}
          variant="caption"
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={AXIS_MAX_FONT_SCALE}
          style={[styles.label, { left: position - boxWidth / 2, width: boxWidth }]}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: 22 },
  label: { position: 'absolute', bottom: 0 },
});
