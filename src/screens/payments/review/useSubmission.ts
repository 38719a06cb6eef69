import { skipToken } from '@reduxjs/toolkit/query';
import Big from 'big.js';
import { useState } from 'react';

import type { Payment } from '../../../services/api/api.generated';
import { toApiError } from '../../../services/api/apiError';
import { getErrorMessage } from '../../../services/api/errorMessages';
import {
  useGetPaymentQuery,
  useLazyGetAvailableCashQuery,
  useSubmitPaymentMutation,
} from '../../../services/api/paymentsApi';
import { createFundsRefusal, interpretSubmissionError, type Submission } from './submissionOutcome';

const STATUS_POLL_INTERVAL_MS = 3000;

interface SubmissionControl {
  submission: Submission;
  /** Stays true after a request that got no answer, because that request can still arrive. */
  hasUnansweredRequest: boolean;
  /** Resolves to false if the client must enter the PIN again. */
  submitDraft: (pin: string) => Promise<boolean>;
}

/**
 * Submits `draft`, and never repeats the request by itself. Success shows in the cached payment's status,
 * whether the response or a later status check reports it.
 */
export function useSubmission(draft: Payment): SubmissionControl {
  const [submission, setSubmission] = useState<Submission>({ step: 'enteringPin' });
  const [unansweredAt, setUnansweredAt] = useState<number | null>(null);
  const [fetchAvailableCash] = useLazyGetAvailableCashQuery();
  const [submitPayment] = useSubmitPaymentMutation();
  const hasUnansweredRequest = unansweredAt !== null;

  const { fulfilledTimeStamp: checkedAt = 0 } = useGetPaymentQuery(
    hasUnansweredRequest ? draft.id : skipToken,
    {
      refetchOnMountOrArgChange: true,
      pollingInterval: STATUS_POLL_INTERVAL_MS,
      skipPollingIfUnfocused: true,
    },
  );

  async function sendDraft(pin: string): Promise<Submission> {
    const { data: balance, error: balanceError } = await fetchAvailableCash(draft.cashAccountId);
    if (balanceError && toApiError(balanceError).code !== 'not_found') {
      return { step: 'enteringPin', error: getErrorMessage(balanceError) };
    }
    // After an unanswered request, this payment may itself be what lowered the balance.
    if (balance && !hasUnansweredRequest && new Big(draft.debitAmount).gt(balance.availableCash)) {
      return createFundsRefusal(balance.availableCash, balance.currency);
    }
    const { error } = await submitPayment({ id: draft.id, paymentSubmission: { pin } });
    return error ? interpretSubmissionError(toApiError(error), draft.debitCurrency) : { step: 'sending' };
  }

  async function submitDraft(pin: string): Promise<boolean> {
    setSubmission({ step: 'sending' });
    const outcome = await sendDraft(pin);
    if (outcome.step === 'checking') setUnansweredAt(Date.now());
    setSubmission(outcome);
    return outcome.step !== 'enteringPin';
  }

  // The first check can overtake a slow submission, so only a later one counts.
  const isNotReceived =
    submission.step === 'checking' &&
    hasUnansweredRequest &&
    checkedAt >= unansweredAt + STATUS_POLL_INTERVAL_MS;
  return {
    submission: isNotReceived ? { step: 'notReceived' } : submission,
    hasUnansweredRequest,
    submitDraft,
  };
}
