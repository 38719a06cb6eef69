export const USER_ID_FIELD_PROPS = {
  name: 'externalId',
  label: 'User ID',
  placeholder: 'Your user ID',
  icon: 'person-outline',
  autoCapitalize: 'none',
  autoComplete: 'username',
  autoCorrect: false,
  spellCheck: false,
  returnKeyType: 'next',
  submitBehavior: 'submit',
} as const;
