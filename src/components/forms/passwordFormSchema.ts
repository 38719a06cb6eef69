import { object, ref, string, type ObjectSchema } from 'yup';

import { MAX_CREDENTIAL_LENGTH, PASSWORD_RULES } from '../../utils/credentialRules';

export interface PasswordFormValues {
  currentCredential: string;
  newCredential: string;
  confirmation: string;
}

const passwordSchema = string()
  .defined()
  .max(MAX_CREDENTIAL_LENGTH, `Enter ${MAX_CREDENTIAL_LENGTH} characters or fewer`);

export function createPasswordFormSchema(isCurrentRequired: boolean): ObjectSchema<PasswordFormValues> {
  return object({
    currentCredential: isCurrentRequired
      ? passwordSchema.required('Enter your current password')
      : passwordSchema,
    newCredential: passwordSchema.test((password, { createError }) => {
      const brokenRule = PASSWORD_RULES.find((rule) => !rule.isMet(password));
      return brokenRule ? createError({ message: brokenRule.errorMessage }) : true;
    }),
    confirmation: string()
      .defined()
      .oneOf([ref('newCredential')], 'Enter the same password again'),
  });
}
