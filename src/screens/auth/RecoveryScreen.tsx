import { yupResolver } from '@hookform/resolvers/yup';
import { useRef, useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, type ScrollView } from 'react-native';

import { BackHeader } from '../../components/common/BackHeader';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Screen } from '../../components/common/Screen';
import { ScreenFooter } from '../../components/common/ScreenFooter';
import { ScrollContent } from '../../components/common/ScrollContent';
import { FormErrorNotice } from '../../components/forms/FormErrorNotice';
import { FormIntro } from '../../components/forms/FormIntro';
import { FormTextField } from '../../components/forms/FormTextField';
import { TextField } from '../../components/forms/TextField';
import { SPACING } from '../../constants/layout';
import type { RecoveryRequest } from '../../services/api/api.generated';
import { setFormErrors } from '../../services/api/setFormErrors';
import { requestRecovery } from '../../store/authThunks';
import { useAppDispatch } from '../../store/hooks';
import type { AuthScreenProps } from '../../types/authNavigation';
import { recoverySchema } from './authSchemas';
import { CredentialKindField } from './CredentialKindField';
import { insertDateSeparators } from './dateOfBirth';
import { USER_ID_FIELD_PROPS } from './userIdFieldProps';

export function RecoveryScreen({ navigation, route: { params } }: AuthScreenProps<'Recovery'>): ReactElement {
  const dispatch = useAppDispatch();
  const scrollViewRef = useRef<ScrollView>(null);
  const [kind, setKind] = useState(params.kind);
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: yupResolver(recoverySchema),
    defaultValues: { externalId: params.externalId, dateOfBirth: '' },
  });
  const { errors } = formState;

  async function sendRequest(details: Omit<RecoveryRequest, 'kind'>): Promise<void> {
    const error = await dispatch(requestRecovery({ ...details, kind }));
    if (error) setFormErrors(setError, error);
    else navigation.popTo('AuthStep');
  }

  function submitForm(): void {
    if (!formState.isSubmitting) void handleSubmit(sendRequest)();
  }

  /** Focusing the last field scrolls it into view, but not the error below it. */
  function scrollToDateError(): void {
    if (errors.dateOfBirth && !errors.externalId) scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <Screen>
      <BackHeader title="Forgot credentials" onBack={navigation.goBack} />
      <ScrollContent ref={scrollViewRef} onLayout={scrollToDateError} onContentSizeChange={scrollToDateError}>
        <FormIntro
          icon="mail-outline"
          title="Recover access"
          message="We’ll send a temporary password or PIN to your registered e-mail address."
        />
        <Card style={styles.card}>
          <CredentialKindField
            value={kind}
            lockoutKind={params.isLockedOut ? params.kind : null}
            onChange={setKind}
          />
          <FormTextField
            control={control}
            {...USER_ID_FIELD_PROPS}
            onSubmitEditing={() => setFocus('dateOfBirth')}
          />
          <Controller
            control={control}
            name="dateOfBirth"
            render={({ field, fieldState }) => (
              <TextField
                ref={field.ref}
                label="Date of birth"
                placeholder="DD/MM/YYYY"
                icon="calendar-outline"
                keyboardType="number-pad"
                autoComplete="off"
                returnKeyType="done"
                value={field.value}
                error={fieldState.error?.message}
                onChangeText={(text) => field.onChange(insertDateSeparators(text))}
                onSubmitEditing={submitForm}
              />
            )}
          />
        </Card>
      </ScrollContent>
      <ScreenFooter>
        <FormErrorNotice control={control} />
        <Button
          label={kind === 'pin' ? 'Send temporary PIN' : 'Send temporary password'}
          isLoading={formState.isSubmitting}
          onPress={submitForm}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
});
