import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext';
import { useSpokenMoneyFormatter } from '../../hooks/useSpokenMoneyFormatter';
import { AppText } from '../common/AppText';
import { PercentText } from '../common/PercentText';
import { Touchable } from '../common/Touchable';
import { describeShare } from './chartSummaries';
import type { Share } from './chartTypes';

interface LegendRowProps {
  share: Share;
  currency: string;
  isSelected: boolean;
  onPress: () => void;
}

export function LegendRow({ share, currency, isSelected, onPress }: LegendRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const formatAmount = useSpokenMoneyFormatter(currency);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={describeShare(share, formatAmount)}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      <View style={[styles.swatch, { backgroundColor: colors[share.color] }]} />
      <AppText variant="label" style={styles.label}>
        {share.label}
      </AppText>
      <PercentText percent={share.percent} variant="label" weight="semibold" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  selected: { backgroundColor: colors.surfaceMuted },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  // With `flexGrow`, Yoga would measure the legend as wide as the card, and always move it below the donut.
  label: { marginRight: 'auto' },
}));
