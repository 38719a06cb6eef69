import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { SPACING } from '../../constants/layout';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useScaledWidth } from '../../hooks/useScaledWidth';
import { QuickAction } from './QuickAction';
import { useDashboardNavigation } from './useDashboardNavigation';

/** In a narrower window the row needs the gutter too, to fit its labels. */
const MIN_WIDTH_WITH_GUTTER = 360;

export function QuickActions(): ReactElement {
  const navigation = useDashboardNavigation();
  const isOffline = useIsOffline();
  const scaledWidth = useScaledWidth();
  const offlineReason = isOffline ? 'Needs a connection' : undefined;

  return (
    <View style={styles.section}>
      <View style={[styles.actions, scaledWidth < MIN_WIDTH_WITH_GUTTER && styles.withoutGutter]}>
        <QuickAction
          label="New payment"
          icon="paper-plane-outline"
          disabledReason={offlineReason}
          onPress={() =>
            navigation.navigate('PaymentsTab', { screen: 'PaymentForm', initial: false, pop: true })
          }
        />
        <QuickAction
          label="Performance"
          icon="trending-up-outline"
          disabledReason={offlineReason}
          onPress={() => navigation.navigate('Performance')}
        />
        <QuickAction
          label="Maturities"
          icon="calendar-outline"
          disabledReason={offlineReason}
          onPress={() => navigation.navigate('Maturities')}
        />
        <QuickAction
          label="Statements"
          icon="document-text-outline"
          onPress={() =>
            navigation.navigate('DocumentsTab', {
              screen: 'Documents',
              params: { category: 'statement' },
              pop: true,
            })
          }
        />
      </View>
      {isOffline && (
        <AppText variant="caption" color="textMuted" align="center">
          Payments, performance and maturities need a connection.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginTop: SPACING.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  withoutGutter: { marginHorizontal: -SPACING.md },
});
