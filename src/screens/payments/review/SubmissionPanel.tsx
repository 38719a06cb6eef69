import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { PinInput } from '../../../components/forms/PinInput';
import { SPACING } from '../../../constants/layout';
import { useTheme } from '../../../contexts/ThemeContext';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useIsLocked } from '../../../hooks/useIsLocked';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { ReviewPanel } from './ReviewPanel';
import type { Submission } from './submissionOutcome';

interface SubmissionPanelProps {
  submission: Submission;
  cancellationText: string;
  /** A keypad that would cover a detail or a warning opens only on request. */
  doesKeypadFit: boolean;
  onSubmit: (pin: string) => Promise<boolean>;
  onEdit: () => void;
}

export function SubmissionPanel({
  submission,
  cancellationText,
  doesKeypadFit,
  onSubmit,
  onEdit,
}: SubmissionPanelProps): ReactElement {
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const isLargeText = useIsLargeText();
  const isLocked = useIsLocked();
  const [isKeypadRequested, setIsKeypadRequested] = useState(false);

  if (submission.step === 'refused') {
    return (
      <ReviewPanel title="This payment hasn’t been sent" message="Everything you entered is still there.">
        <Notice kind="error" message={submission.reason} style={styles.reason} />
        <Button label="Edit payment" onPress={onEdit} />
      </ReviewPanel>
    );
  }

  if (submission.step === 'checking') {
    return (
      <ReviewPanel
        title="Checking your payment"
        message={
          isOffline
            ? 'We’ll confirm it as soon as you’re back online. Please don’t pay again.'
            : 'This is taking longer than usual. Please don’t pay again.'
        }
      >
        <ActivityIndicator
          size="large"
          color={colors.primary}
          accessible
          accessibilityLabel="Checking"
          style={styles.spinner}
        />
      </ReviewPanel>
    );
  }

  const pinError = submission.step === 'enteringPin' ? submission.error : undefined;
  // A keypad in use stays open when a banner takes some of its height.
  const isKeypadOpen = doesKeypadFit || isKeypadRequested || pinError !== undefined;
  const requestKeypad = (): void => setIsKeypadRequested(true);
  const { title, message } =
    submission.step === 'notReceived'
      ? { title: 'We haven’t received it yet', message: 'Enter your PIN again. It can’t be sent twice.' }
      : {
          title: isKeypadOpen ? 'Enter your PIN to confirm' : 'Check the details',
          message: cancellationText,
        };

  return (
    <ReviewPanel title={title} message={isOffline ? 'Payments need a connection.' : message}>
      {/* Locking unmounts the keypad, so the digits typed before an idle timeout do not outlive it. */}
      {isKeypadOpen && !isLocked ? (
        <View onTouchStart={requestKeypad}>
          <PinInput
            variant="sheet"
            error={pinError}
            isDisabled={isOffline || submission.step === 'sending'}
            onSubmit={onSubmit}
          />
        </View>
      ) : (
        <Button
          label="Confirm with PIN"
          icon={isLargeText ? undefined : 'keypad-outline'}
          isDisabled={isOffline}
          onPress={requestKeypad}
        />
      )}
    </ReviewPanel>
  );
}

const styles = StyleSheet.create({
  reason: { marginBottom: SPACING.md },
  spinner: { marginVertical: SPACING.xl },
});
