import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Divider } from '../../../components/lists/Divider';
import { SPACING } from '../../../constants/layout';
import { BAR_MAX_FONT_SCALE } from '../../../constants/typography';

/** Names the figures of the rows below. A screen reader hears these names in each row instead. */
export function HoldingColumnLabels(): ReactElement {
  return (
    <>
      <View style={styles.row} aria-hidden>
        <AppText
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.start}
        >
          Holding{'\n'}Quantity × price · Weight
        </AppText>
        <AppText
          variant="caption"
          color="textMuted"
          align="right"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.end}
        >
          Value{'\n'}Unrealised P/L
        </AppText>
      </View>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, paddingVertical: SPACING.sm },
  start: { flex: 3 },
  end: { flex: 2 },
});
