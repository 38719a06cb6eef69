import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useSpokenMoneyFormatter } from '../../hooks/useSpokenMoneyFormatter';
import { AppText } from '../common/AppText';
import { ColorSwatch } from '../common/ColorSwatch';
import { PercentText } from '../common/PercentText';
import { Touchable } from '../common/Touchable';
import { describeShare } from './chartSummaries';
import type { Share } from './chartTypes';
import { LEGEND_ITEM_PADDING } from './legendLayout';

interface LegendItemProps {
  share: Share;
  currency: string;
  width: number;
  /** Puts the swatch and percentage below the label. */
  isStacked: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function LegendItem({
  share,
  currency,
  width,
  isStacked,
  isSelected,
  onPress,
}: LegendItemProps): ReactElement {
  const styles = useStyles();
  const formatAmount = useSpokenMoneyFormatter(currency);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={describeShare(share, formatAmount)}
      onPress={onPress}
      style={[styles.item, { width }, isSelected && styles.selected]}
    >
      {isStacked && (
        <AppText variant="caption" color="textMuted">
          {share.label}
        </AppText>
      )}
      <View style={styles.line}>
        <ColorSwatch color={share.color} />
        {!isStacked && (
          <AppText variant="label" style={styles.label}>
            {share.label}
          </AppText>
        )}
        <PercentText percent={share.percent} variant="label" weight="semibold" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: { paddingHorizontal: LEGEND_ITEM_PADDING, paddingVertical: SPACING.xs, borderRadius: SPACING.sm },
  selected: { backgroundColor: colors.surfaceMuted },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flex: 1 },
}));
