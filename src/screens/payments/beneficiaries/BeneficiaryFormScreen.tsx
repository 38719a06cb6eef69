import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { object } from 'yup';

import { BackHeader } from '../../../components/common/BackHeader';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { Screen } from '../../../components/common/Screen';
import { ScreenFooter } from '../../../components/common/ScreenFooter';
import { ScrollContent } from '../../../components/common/ScrollContent';
import { FormErrorNotice } from '../../../components/forms/FormErrorNotice';
import { RowGroup } from '../../../components/lists/RowGroup';
import { showSuccessMessage } from '../../../components/modals/flashMessages';
import { SPACING } from '../../../constants/layout';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { toApiError, type ApiError } from '../../../services/api/apiError';
import {
  useCreateBeneficiaryMutation,
  useListBeneficiariesQuery,
  useUpdateBeneficiaryMutation,
} from '../../../services/api/paymentsApi';
import { setFormErrors } from '../../../services/api/setFormErrors';
import type { PaymentsScreenProps } from '../../../types/mainTabNavigation';
import { DiscardDialog } from '../common/DiscardDialog';
import { OfflineHint } from '../common/OfflineHint';
import { BeneficiaryFields } from './BeneficiaryFields';
import {
  BENEFICIARY_MESSAGES,
  beneficiarySchema,
  createBeneficiaryInput,
  createBeneficiaryValues,
} from './beneficiarySchema';
import { DeleteBeneficiaryButton } from './DeleteBeneficiaryButton';

const formSchema = object({ beneficiary: beneficiarySchema });

/** The form nests the fields that the beneficiary endpoints name without a prefix. */
function prefixFieldErrors(error: ApiError): ApiError {
  const fieldErrors = error.fieldErrors?.map((item) => ({ ...item, field: `beneficiary.${item.field}` }));
  return { ...error, fieldErrors };
}

export function BeneficiaryFormScreen({
  navigation,
  route,
}: PaymentsScreenProps<'BeneficiaryForm'>): ReactElement {
  const id = route.params?.beneficiaryId;
  const isOffline = useIsOffline();
  // The list that opened this screen has loaded the beneficiary.
  const savedBeneficiary = useListBeneficiariesQuery().data?.items.find((item) => item.id === id);
  const [createBeneficiary] = useCreateBeneficiaryMutation();
  const [updateBeneficiary] = useUpdateBeneficiaryMutation();
  const form = useForm({
    resolver: yupResolver(formSchema),
    mode: 'onTouched',
    defaultValues: { beneficiary: createBeneficiaryValues(savedBeneficiary) },
  });
  const { isDirty, isSubmitting } = form.formState;

  function closeForm(message: string): void {
    showSuccessMessage(message);
    if (navigation.isFocused()) navigation.popTo('Beneficiaries');
  }

  const saveForm = form.handleSubmit(async ({ beneficiary }) => {
    const beneficiaryInput = createBeneficiaryInput(beneficiary);
    const { error } = await (id
      ? updateBeneficiary({ id, beneficiaryInput })
      : createBeneficiary(beneficiaryInput));
    if (error) setFormErrors(form.setError, prefixFieldErrors(toApiError(error)), BENEFICIARY_MESSAGES);
    else closeForm('Beneficiary saved');
  });

  return (
    <Screen>
      <BackHeader title={id ? 'Edit beneficiary' : 'New beneficiary'} onBack={navigation.goBack} />
      <ScrollContent contentContainerStyle={styles.content}>
        <FormProvider {...form}>
          <RowGroup>
            <BeneficiaryFields onComplete={Keyboard.dismiss} />
          </RowGroup>
        </FormProvider>
        <Notice
          kind="info"
          title="Got these details by e-mail or text?"
          message="Check them on a number you trust."
        />
        {savedBeneficiary && (
          <DeleteBeneficiaryButton
            beneficiary={savedBeneficiary}
            onDeleted={() => closeForm('Beneficiary deleted')}
          />
        )}
      </ScrollContent>
      <ScreenFooter>
        <FormErrorNotice control={form.control} />
        <OfflineHint message="Changes need a connection." />
        <Button label="Save" isDisabled={isOffline} isLoading={isSubmitting} onPress={saveForm} />
      </ScreenFooter>
      <DiscardDialog title="Discard your changes?" hasChanges={isDirty} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});
