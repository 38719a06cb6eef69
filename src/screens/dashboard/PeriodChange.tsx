import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { MoneyText } from '../../components/common/MoneyText';
import { PercentText } from '../../components/common/PercentText';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useSpokenMoneyFormatter } from '../../hooks/useSpokenMoneyFormatter';
import type { PeriodPerformance } from '../../services/api/api.generated';
import { formatPercent } from '../../utils/numbers';
import { joinLabels } from '../../utils/text';

interface PeriodChangeProps extends PeriodPerformance {
  label: string;
  currency: string;
}

/** The return and the change in value over one period. */
export function PeriodChange({
  label,
  returnPercent,
  valueChange,
  currency,
}: PeriodChangeProps): ReactElement {
  const isLargeText = useIsLargeText();
  const formatAmount = useSpokenMoneyFormatter(currency);
  const accessibilityLabel = joinLabels(
    label,
    `return ${formatPercent(returnPercent, { isSigned: true })}`,
    valueChange !== null && `change in value ${formatAmount(valueChange)}`,
  );

  return (
    <View
      accessible
      role="group"
      aria-label={accessibilityLabel}
      style={[styles.period, isLargeText && styles.fullWidth]}
    >
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      <PercentText percent={returnPercent} isChange weight="semibold" />
      {valueChange !== null && (
        <MoneyText
          amount={valueChange}
          currency={currency}
          notation="whole"
          isSigned
          variant="caption"
          color="textMuted"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A third of the row, or more when a long amount needs it, which wraps the row.
  period: { flexGrow: 1, minWidth: '32%', alignItems: 'center', gap: 1 },
  fullWidth: { width: '100%' },
});
