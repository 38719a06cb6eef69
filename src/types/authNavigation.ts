import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type AuthStackParamList = {
  /** The step that the session is waiting for, from Sign-in to PIN entry. */
  AuthStep: undefined;
  /** With `isLockedOut`, `kind` is also the credential that caused the lockout. */
  Recovery: { externalId: string; kind: 'password' | 'pin'; isLockedOut: boolean };
};

export type AuthScreenProps<Name extends keyof AuthStackParamList> = NativeStackScreenProps<
  AuthStackParamList,
  Name
>;
