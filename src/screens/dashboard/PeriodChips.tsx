import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Touchable } from '../../components/common/Touchable';
import { RADIUS } from '../../constants/layout';
import { BAR_MAX_FONT_SCALE } from '../../constants/typography';
import { createThemedStyles } from '../../contexts/ThemeContext';
import type { HistoryPeriod } from '../../services/api/api.generated';
import { HISTORY_PERIOD_TEXTS, HISTORY_PERIODS } from './historyPeriods';

export interface PeriodChipsProps {
  period: HistoryPeriod;
  onPeriodChange: (period: HistoryPeriod) => void;
}

export function PeriodChips({ period: selectedPeriod, onPeriodChange }: PeriodChipsProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Period" style={styles.row}>
      {HISTORY_PERIODS.map((period) => {
        const { label, phrase } = HISTORY_PERIOD_TEXTS[period];
        const isSelected = period === selectedPeriod;
        return (
          <Touchable
            key={period}
            role="radio"
            aria-checked={isSelected}
            aria-label={label}
            accessibilityHint={`Shows performance ${phrase}`}
            onPress={() => onPeriodChange(period)}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selected]}>
              <AppText
                variant="footnote"
                weight="semibold"
                color={isSelected ? 'onPrimary' : 'textMuted'}
                maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
              >
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row' },
  target: { flex: 1, alignItems: 'center' },
  chip: {
    width: 42,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderRadius: RADIUS.pill,
  },
  selected: { backgroundColor: colors.primary },
}));
