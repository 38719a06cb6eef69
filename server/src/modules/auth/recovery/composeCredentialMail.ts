import type { MailMessage } from '../../../mail/mailer.js';
import { renderMail, type MailContent } from '../../../mail/renderMail.js';
import type { CredentialKind } from '../credentials/credentialRules.js';

interface CredentialMail {
  recipient: { fullName: string; registeredEmail: string };
  kind: CredentialKind;
  isInvitation: boolean;
  secret: string;
  lifetimeHours: number;
}

type Wording = Pick<MailContent, 'subject' | 'introduction' | 'codeLabel' | 'steps' | 'notes'>;

const WORDING_BY_PURPOSE: Record<CredentialKind | 'invitation', Wording> = {
  invitation: {
    subject: 'Welcome to Wrenfield',
    introduction: 'Your online access is ready. Use this temporary password to sign in.',
    codeLabel: 'Temporary password',
    steps: [
      'Open the Wrenfield app.',
      'On the Sign in screen, enter the user ID we gave you and this temporary password.',
      'Choose your own password and, if this is your first sign-in, a 6-digit PIN.',
    ],
    notes: [
      'If it has expired, choose “Forgot credentials” on the Sign in screen and we will send another.',
      'If you were not expecting this e-mail, please tell your relationship manager.',
    ],
  },
  password: {
    subject: 'Your temporary Wrenfield password',
    introduction: 'We received a request to reset your password. If your account is locked, this unlocks it.',
    codeLabel: 'Temporary password',
    steps: [
      'Open the Wrenfield app.',
      'On the Sign in screen, enter your user ID and this temporary password.',
      'Choose a new password straight away, as your old one will stop working.',
    ],
    notes: [
      'If you did not ask for this, please tell your relationship manager. Your password has not been changed.',
    ],
  },
  pin: {
    subject: 'Your temporary Wrenfield PIN',
    introduction: 'We received a request to reset your PIN.',
    codeLabel: 'Temporary PIN',
    steps: [
      'Open the Wrenfield app and sign in with your user ID and your usual password.',
      'When the app asks for your PIN, enter this temporary PIN.',
      'Choose a new PIN straight away, as your old one will stop working.',
    ],
    notes: [
      'If you have also forgotten your password, or wrong passwords have locked your account, first choose “Forgot credentials” on the Sign in screen and ask for a temporary password.',
      'If you did not ask for this, please tell your relationship manager. Your PIN has not been changed.',
    ],
  },
};

export function composeCredentialMail(mail: CredentialMail): MailMessage {
  const { recipient, kind, isInvitation, secret, lifetimeHours } = mail;
  return renderMail(recipient.registeredEmail, {
    ...WORDING_BY_PURPOSE[isInvitation ? 'invitation' : kind],
    greeting: `Dear ${recipient.fullName},`,
    code: secret,
    codeCaption: `It works once, expires in ${lifetimeHours} hours and replaces any we sent before.`,
  });
}
