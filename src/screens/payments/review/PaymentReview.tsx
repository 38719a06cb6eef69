import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '../../../components/common/Notice';
import { ScrollContent } from '../../../components/common/ScrollContent';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { SPACING } from '../../../constants/layout';
import type { Payment, PaymentWarning } from '../../../services/api/api.generated';
import { PaymentCard } from '../common/PaymentCard';
import { describeCancellation } from '../common/paymentText';
import { useLeaveGuard } from '../common/useLeaveGuard';
import { SubmissionPanel } from './SubmissionPanel';
import { useSubmission } from './useSubmission';

/** The height of the panel with its keypad, without the bottom inset. */
const PIN_PANEL_HEIGHT = 348;

const WARNINGS: Record<PaymentWarning, { title: string; message: string }> = {
  first_payment: {
    title: 'First payment to these details.',
    message: 'Check them with the beneficiary on a number you trust.',
  },
  possible_duplicate: {
    title: 'This may be a duplicate.',
    message: 'You sent the same amount to these details in the last 24 hours.',
  },
};

interface PaymentReviewProps {
  draft: Payment;
  onEdit: () => void;
  /** Called when a submission first gets no answer. */
  onUnanswered: () => void;
  /** Called when the client leaves before the outcome is known. */
  onExit: () => void;
}

export function PaymentReview({ draft, onEdit, onUnanswered, onExit }: PaymentReviewProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { submission, hasUnansweredRequest, submitDraft } = useSubmission(draft);
  const mayHaveBeenSent =
    submission.step === 'sending' || (hasUnansweredRequest && submission.step !== 'refused');
  const leaveGuard = useLeaveGuard(mayHaveBeenSent);
  const [bodyHeight, setBodyHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  // The keypad may cover the content's bottom padding.
  const doesKeypadFit = contentHeight - SPACING.md + PIN_PANEL_HEIGHT + insets.bottom <= bodyHeight;
  const warnings = draft.warnings.map((warning) => (
    <Notice key={warning} kind="warning" {...WARNINGS[warning]} />
  ));

  useEffect(() => {
    if (hasUnansweredRequest) onUnanswered();
  }, [hasUnansweredRequest, onUnanswered]);

  return (
    <View
      testID="review"
      onLayout={({ nativeEvent }) => setBodyHeight(nativeEvent.layout.height)}
      style={styles.body}
    >
      <ScrollContent
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        contentContainerStyle={styles.content}
      >
        {/* Warnings come first when the content may scroll, so that they are never out of view. */}
        {!doesKeypadFit && warnings}
        <PaymentCard payment={draft} />
        {doesKeypadFit && warnings}
      </ScrollContent>
      <SubmissionPanel
        submission={submission}
        cancellationText={describeCancellation(draft)}
        doesKeypadFit={doesKeypadFit}
        onSubmit={submitDraft}
        onEdit={onEdit}
      />
      <ConfirmDialog
        {...leaveGuard}
        icon="hourglass-outline"
        title="We’re still checking"
        message="If this payment reached us, it will appear in your payments. Look there before you pay again."
        confirmLabel="Go to payments"
        cancelLabel="Stay here"
        onConfirm={onExit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { flexGrow: 0, gap: SPACING.md, paddingTop: SPACING.md, paddingBottom: SPACING.md },
});
