import { object, string } from 'yup';

import { MAX_CREDENTIAL_LENGTH } from '../../utils/credentialRules';
import { parseDateOfBirth } from './dateOfBirth';

const credentialSchema = string().max(
  MAX_CREDENTIAL_LENGTH,
  `Enter ${MAX_CREDENTIAL_LENGTH} characters or fewer`,
);
const externalIdSchema = credentialSchema.trim().required('Enter your user ID');

export const signInSchema = object({
  externalId: externalIdSchema,
  password: credentialSchema.required('Enter your password'),
});

export const recoverySchema = object({
  externalId: externalIdSchema,
  dateOfBirth: string()
    .transform((text: string) => parseDateOfBirth(text, new Date()) ?? '')
    .required('Enter your date of birth, like 27/03/1965'),
});
