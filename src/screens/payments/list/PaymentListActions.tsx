import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/common/Button';
import { SPACING } from '../../../constants/layout';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { OfflineHint } from '../common/OfflineHint';

interface PaymentListActionsProps {
  onNewPayment: () => void;
  /** Absent when the header has this action. */
  onBeneficiaries?: () => void;
}

export function PaymentListActions({ onNewPayment, onBeneficiaries }: PaymentListActionsProps): ReactElement {
  const isOffline = useIsOffline();
  const isNarrow = useIsNarrowWindow();
  return (
    <View style={styles.actions}>
      <View style={styles.buttons}>
        <Button
          label="New payment"
          icon={isNarrow ? undefined : 'add'}
          isDisabled={isOffline}
          onPress={onNewPayment}
          style={styles.primary}
        />
        {onBeneficiaries && (
          <Button
            label="Beneficiaries"
            variant="secondary"
            onPress={onBeneficiaries}
            style={styles.secondary}
          />
        )}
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
