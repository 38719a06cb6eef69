import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../../components/common/Button';
import { SPACING } from '../../../constants/layout';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { OfflineHint } from '../common/OfflineHint';

interface PaymentListActionsProps {
  onNewPayment: () => void;
  onBeneficiaries: () => void;
}

/** Below this width, the two buttons share a row only without the icon. */
const MIN_ICON_WINDOW_WIDTH = 350;

export function PaymentListActions({ onNewPayment, onBeneficiaries }: PaymentListActionsProps): ReactElement {
  const isOffline = useIsOffline();
  const { width } = useWindowDimensions();
  return (
    <View style={styles.actions}>
      <View style={styles.buttons}>
        <Button
          label="New payment"
          icon={width >= MIN_ICON_WINDOW_WIDTH ? 'add' : undefined}
          isDisabled={isOffline}
          onPress={onNewPayment}
          style={styles.primary}
        />
        <Button
          label="Beneficiaries"
          variant="secondary"
          onPress={onBeneficiaries}
          style={styles.secondary}
        />
      </View>
      <OfflineHint />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  primary: { flexGrow: 6 },
  secondary: { flexGrow: 1 },
});
