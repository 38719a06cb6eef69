import type { ComponentType, ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ValuationChart } from '../../components/charts/ValuationChart';
import { StateView } from '../../components/common/StateView';
import { useTheme } from '../../contexts/ThemeContext';
import type { ValuationHistory, ValuePoint } from '../../services/api/api.generated';

export interface ReadoutProps {
  /** The point under the cursor. */
  point: ValuePoint;
  history: ValuationHistory;
}

interface ValuationSectionProps {
  history: ValuationHistory;
  Readout: ComponentType<ReadoutProps>;
  /** Whether `history` is the previous period's, shown until the selected one has loaded. */
  isLoading: boolean;
}

export function ValuationSection({ history, Readout, isLoading }: ValuationSectionProps): ReactElement {
  const { colors } = useTheme();

  return (
    <>
      {history.points.length === 0 ? (
        <StateView
          kind="empty"
          icon="analytics-outline"
          title="No values in this period"
          message="A value is added here after each business day."
        />
      ) : (
        <ValuationChart
          points={history.points}
          currency={history.reportingCurrency}
          renderReadout={(point) => <Readout point={point} history={history} />}
        />
      )}
      {isLoading && (
        <View style={styles.overlay}>
          <ActivityIndicator color={colors.primary} accessible accessibilityLabel="Loading the period" />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, justifyContent: 'center', pointerEvents: 'none' },
});
