import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { TextLink } from '../../components/common/TextLink';
import { FormErrorNotice } from '../../components/forms/FormErrorNotice';
import { FormTextField } from '../../components/forms/FormTextField';
import { SPACING } from '../../constants/layout';
import type { CredentialKind, SignInRequest } from '../../services/api/api.generated';
import { setFormErrors } from '../../services/api/setFormErrors';
import { signIn } from '../../store/authThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { SignInNotice } from '../../store/sessionSlice';
import type { AuthStackParamList } from '../../types/authNavigation';
import { signInSchema } from './authSchemas';
import { SessionNotice } from './SessionNotice';
import { USER_ID_FIELD_PROPS } from './userIdFieldProps';

const LOCKED_STATUS = 423;

const LOCKOUT_KINDS = new Map<SignInNotice | null, CredentialKind>([
  ['password_lockout', 'password'],
  ['pin_lockout', 'pin'],
]);

const PASSWORD_HINTS = new Map<SignInNotice | null, string>([
  ['password_recovery', 'Enter the temporary password from the e-mail.'],
  ['pin_recovery', 'Enter your usual password. We’ll ask for the temporary PIN next.'],
]);

interface SignInFormProps {
  onRecover: (params: AuthStackParamList['Recovery']) => void;
}

export function SignInForm({ onRecover }: SignInFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const externalId = useAppSelector(({ session }) => session.externalId);
  const notice = useAppSelector(({ session }) => session.notice);
  const { control, formState, getValues, handleSubmit, reset, setError, setFocus, setValue } = useForm({
    resolver: yupResolver(signInSchema),
    values: { externalId, password: '' },
  });

  async function sendCredentials(credentials: SignInRequest): Promise<void> {
    Keyboard.dismiss();
    const error = await dispatch(signIn(credentials));
    if (error === null) return;

    if (error.code === 'invalid_credentials' || error.status === LOCKED_STATUS) setValue('password', '');
    // A lockout or suspension arrives as the session's notice.
    if (error.status !== LOCKED_STATUS) setFormErrors(setError, error);
  }

  function submitForm(): void {
    if (!formState.isSubmitting) void handleSubmit(sendCredentials)();
  }

  function openRecovery(): void {
    const lockoutKind = LOCKOUT_KINDS.get(notice);
    const typedId = getValues('externalId');
    reset({ externalId: typedId, password: '' });
    onRecover({
      externalId: typedId,
      kind: lockoutKind ?? 'password',
      isLockedOut: lockoutKind !== undefined,
    });
  }

  return (
    <View style={styles.form}>
      <AppText role="heading" variant="heading">
        Sign in
      </AppText>
      {notice !== null && <SessionNotice notice={notice} onRecover={openRecovery} />}
      <FormErrorNotice control={control} />
      <FormTextField
        control={control}
        {...USER_ID_FIELD_PROPS}
        onSubmitEditing={() => setFocus('password')}
      />
      <View>
        <FormTextField
          control={control}
          name="password"
          label="Password"
          placeholder="Your password"
          hint={PASSWORD_HINTS.get(notice)}
          icon="lock-closed-outline"
          isSecret
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
        <TextLink label="Forgot credentials" onPress={openRecovery} style={styles.link} />
        <Button label="Sign in" isLoading={formState.isSubmitting} onPress={submitForm} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.lg },
  link: { alignSelf: 'flex-end', marginTop: SPACING.xs, marginBottom: SPACING.md },
});
