import { yupResolver } from '@hookform/resolvers/yup';
import { useRef, type ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { Keyboard, type ScrollView } from 'react-native';

import { Button } from '../../../components/common/Button';
import { ScreenFooter } from '../../../components/common/ScreenFooter';
import { ScrollContent } from '../../../components/common/ScrollContent';
import { FormErrorNotice } from '../../../components/forms/FormErrorNotice';
import { GroupLabel } from '../../../components/lists/GroupLabel';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { toApiError, type ApiError } from '../../../services/api/apiError';
import { useCreatePaymentMutation } from '../../../services/api/paymentsApi';
import { setFormErrors } from '../../../services/api/setFormErrors';
import { DiscardDialog } from '../common/DiscardDialog';
import { OfflineHint } from '../common/OfflineHint';
import { AccountSection } from './AccountSection';
import { BeneficiarySection } from './BeneficiarySection';
import { DetailsSection } from './DetailsSection';
import { PayAgainWarnings } from './PayAgainWarnings';
import { describeInsufficientFunds, getAmountMessages, PAYMENT_MESSAGES } from './paymentMessages';
import { createPaymentSchema, type PaymentValues } from './paymentSchema';
import { createInitialValues, createPaymentInput } from './paymentValues';
import { useLiveCash } from './useLiveCash';
import type { PaymentFormData } from './usePaymentFormData';

interface PaymentFormProps {
  formData: PaymentFormData;
  onDraftCreated: (paymentId: string) => void;
}

export function PaymentForm({ formData, onDraftCreated }: PaymentFormProps): ReactElement {
  const { accounts, beneficiaries, sourcePayment } = formData;
  const isOffline = useIsOffline();
  const scrollRef = useRef<ScrollView>(null);
  const [createDraft] = useCreatePaymentMutation();
  const form = useForm<PaymentValues>({
    resolver: yupResolver(createPaymentSchema(formData)),
    mode: 'onTouched',
    defaultValues: createInitialValues(formData),
  });
  const { isDirty, isSubmitting } = form.formState;
  const cashAccountId = useWatch({ control: form.control, name: 'cashAccountId' });
  const account = accounts.find(({ id }) => id === cashAccountId);
  const liveCash = useLiveCash(account?.id);

  /** A text field scrolls into view when it takes the focus. The pickers cannot take it. */
  function scrollToPickers(): void {
    scrollRef.current?.scrollTo({ y: 0 });
  }

  function showRefusal(error: ApiError, currency: string): void {
    const amountMessages = getAmountMessages(currency);
    const { availableCash } = error;
    if (account && availableCash !== undefined) {
      amountMessages.insufficient_funds = describeInsufficientFunds({ ...account, availableCash }, currency);
    }
    setFormErrors(form.setError, error, { ...PAYMENT_MESSAGES, amount: amountMessages });
    if (error.code === 'not_found') scrollToPickers();
  }

  async function requestDraft(values: PaymentValues): Promise<void> {
    Keyboard.dismiss();
    const { data: draft, error } = await createDraft(createPaymentInput(values));
    if (draft) onDraftCreated(draft.id);
    else showRefusal(toApiError(error), values.currency);
  }

  function submitForm(): void {
    void form.handleSubmit(requestDraft, (errors) => {
      if (errors.cashAccountId || errors.beneficiaryId) scrollToPickers();
    })();
  }

  return (
    <FormProvider {...form}>
      <ScrollContent ref={scrollRef}>
        {sourcePayment && <PayAgainWarnings sourcePayment={sourcePayment} beneficiaries={beneficiaries} />}
        <GroupLabel label="From" isFirst />
        <AccountSection accounts={accounts} account={account} liveCash={liveCash} />
        <GroupLabel label="To" />
        <BeneficiarySection beneficiaries={beneficiaries} />
        <GroupLabel label="Details" />
        <DetailsSection
          account={account}
          balance={liveCash.balance}
          minDate={formData.earliestExecutionDate}
          maxDate={formData.latestExecutionDate}
        />
      </ScrollContent>
      <ScreenFooter>
        <FormErrorNotice control={form.control} />
        <OfflineHint />
        <Button label="Next" isDisabled={isOffline} isLoading={isSubmitting} onPress={submitForm} />
      </ScreenFooter>
      <DiscardDialog title="Discard this payment?" hasChanges={isDirty} />
    </FormProvider>
  );
}
