import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement, ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useChangeCredentialMutation } from '../../services/api/api.generated';
import { toApiError } from '../../services/api/apiError';
import { getErrorMessage } from '../../services/api/errorMessages';
import { isOutcomeUnknown } from '../../services/api/isOutcomeUnknown';
import { setFormErrors } from '../../services/api/setFormErrors';
import { PASSWORD_RULES } from '../../utils/credentialRules';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ScreenFooter } from '../common/ScreenFooter';
import { ScrollContent } from '../common/ScrollContent';
import { FormErrorNotice } from './FormErrorNotice';
import { FormTextField } from './FormTextField';
import { PasswordChecklist } from './PasswordChecklist';
import { createPasswordFormSchema, type PasswordFormValues } from './passwordFormSchema';

const FIELD_MESSAGES = {
  newCredential: {
    ...Object.fromEntries(PASSWORD_RULES.map(({ code, errorMessage }) => [code, errorMessage])),
    unchanged: 'Choose a password that differs from your last one',
  },
};

const UNCONFIRMED_MESSAGE =
  'We couldn’t confirm the change. If your old password stops working, use the new one.';

const NEXT_FIELD_PROPS = { returnKeyType: 'next', submitBehavior: 'submit' } as const;

interface PasswordFormProps {
  /** False for a forced change, which follows a temporary password. */
  isCurrentPasswordRequired: boolean;
  intro?: ReactNode;
  onChanged?: () => void;
}

/** The body and footer of a screen that changes the password. */
export function PasswordForm({
  isCurrentPasswordRequired,
  intro,
  onChanged,
}: PasswordFormProps): ReactElement {
  const [changeCredential] = useChangeCredentialMutation();
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: yupResolver(createPasswordFormSchema(isCurrentPasswordRequired)),
    defaultValues: { currentCredential: '', newCredential: '', confirmation: '' },
  });
  const newPassword = useWatch({ control, name: 'newCredential' });

  async function savePassword({ currentCredential, newCredential }: PasswordFormValues): Promise<void> {
    const { error } = await changeCredential({
      kind: 'password',
      newCredential,
      currentCredential: isCurrentPasswordRequired ? currentCredential : undefined,
    });
    if (!error) {
      onChanged?.();
    } else if (toApiError(error).code === 'incorrect_password') {
      setError('currentCredential', { message: getErrorMessage(error) }, { shouldFocus: true });
    } else if (isOutcomeUnknown(toApiError(error))) {
      setError('root', { message: UNCONFIRMED_MESSAGE });
    } else {
      setFormErrors(setError, error, FIELD_MESSAGES);
    }
  }

  function submitForm(): void {
    if (!formState.isSubmitting) void handleSubmit(savePassword)();
  }

  return (
    <>
      <ScrollContent>
        {intro}
        <Card style={styles.card}>
          {isCurrentPasswordRequired && (
            <FormTextField
              control={control}
              name="currentCredential"
              label="Current password"
              isSecret
              autoComplete="current-password"
              {...NEXT_FIELD_PROPS}
              onSubmitEditing={() => setFocus('newCredential')}
            />
          )}
          <View style={styles.newPassword}>
            <FormTextField
              control={control}
              name="newCredential"
              label="New password"
              isSecret
              autoComplete="new-password"
              {...NEXT_FIELD_PROPS}
              onSubmitEditing={() => setFocus('confirmation')}
            />
            <PasswordChecklist password={newPassword} />
          </View>
          <FormTextField
            control={control}
            name="confirmation"
            label="Confirm new password"
            isSecret
            autoComplete="new-password"
            returnKeyType="done"
            onSubmitEditing={submitForm}
          />
        </Card>
      </ScrollContent>
      <ScreenFooter>
        <FormErrorNotice control={control} />
        <Button label="Change password" isLoading={formState.isSubmitting} onPress={submitForm} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  newPassword: { gap: SPACING.md },
});
