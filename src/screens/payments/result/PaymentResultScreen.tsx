import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { FocusedStatusBar } from '../../../components/common/FocusedStatusBar';
import { HeaderInset } from '../../../components/common/HeaderInset';
import { IconDisc } from '../../../components/common/IconDisc';
import { Screen } from '../../../components/common/Screen';
import { ScreenFooter } from '../../../components/common/ScreenFooter';
import { ScrollContent } from '../../../components/common/ScrollContent';
import { DURATION_MS, SPACING } from '../../../constants/layout';
import { useMoneyFormatter } from '../../../contexts/AmountMaskContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { useGetPaymentQuery } from '../../../services/api/paymentsApi';
import type { PaymentsScreenProps } from '../../../types/mainTabNavigation';
import { PaymentSkeleton } from '../common/PaymentSkeleton';
import { describeCancellation } from '../common/paymentText';
import { PaymentTimeline } from '../common/PaymentTimeline';
import { RemainingCashCard } from './RemainingCashCard';

const TITLE = 'Payment submitted';

export function PaymentResultScreen({
  navigation,
  route,
}: PaymentsScreenProps<'PaymentResult'>): ReactElement {
  const { paymentId } = route.params;
  const formatAmount = useMoneyFormatter();
  const isShortWindow = useIsShortWindow();
  // Review cached the payment before it opened this screen.
  const { data: payment } = useGetPaymentQuery(paymentId);
  useAnnouncement(TITLE);

  return (
    <Screen>
      <FocusedStatusBar />
      <HeaderInset />
      {payment ? (
        <ScrollContent contentContainerStyle={styles.content}>
          <View style={styles.summary}>
            <Animated.View entering={ZoomIn.duration(DURATION_MS.long)}>
              <IconDisc icon="checkmark" tone="positive" size={isShortWindow ? 56 : 88} />
            </Animated.View>
            <AppText role="heading" variant="title" align="center" style={styles.title}>
              {TITLE}
            </AppText>
            <AppText
              color="textMuted"
              align="center"
            >{`${formatAmount(payment.amount, payment.currency)} to ${payment.beneficiary.name}.`}</AppText>
            {payment.cancellableUntil !== null && (
              <AppText color="textMuted" align="center">
                {describeCancellation(payment)}
              </AppText>
            )}
          </View>
          <PaymentTimeline payment={payment} />
          <RemainingCashCard cashAccountId={payment.cashAccountId} currency={payment.debitCurrency} />
        </ScrollContent>
      ) : (
        <PaymentSkeleton />
      )}
      <ScreenFooter>
        <Button label="Done" onPress={navigation.popToTop} />
        <Button
          label="View payment"
          variant="secondary"
          onPress={() => navigation.replace('PaymentDetail', { paymentId })}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: SPACING.md },
  summary: { alignItems: 'center', marginBottom: SPACING.md },
  title: { marginTop: SPACING.lg, marginBottom: SPACING.xs },
});
