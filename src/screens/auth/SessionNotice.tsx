import type { ComponentProps, ReactElement } from 'react';

import { Notice } from '../../components/common/Notice';
import type { SignInNotice } from '../../store/sessionSlice';

type NoticeContent = ComponentProps<typeof Notice> & { recoveryLabel?: string };

const RECOVERY_REQUESTED: NoticeContent = {
  kind: 'success',
  message: 'If the details match, a temporary credential has been sent to your registered e-mail.',
};

const NOTICES: Record<SignInNotice, NoticeContent> = {
  expired: { kind: 'info', message: 'Your session has timed out. Please sign in again.' },
  revoked: { kind: 'info', message: 'You were signed out for your security. Please sign in again.' },
  credential_changed: {
    kind: 'success',
    title: 'Your change was already saved.',
    message: 'Sign in with the password or PIN that you chose before the interruption.',
  },
  password_lockout: {
    kind: 'error',
    title: 'Your account is locked.',
    message: 'There were too many incorrect passwords. A temporary password will unlock it.',
    recoveryLabel: 'Recover access',
  },
  // The server also reports this after a temporary PIN was used and no new PIN was chosen.
  pin_lockout: {
    kind: 'error',
    title: 'Your account is locked.',
    message: 'Your PIN can no longer be used. A temporary PIN will unlock it.',
    recoveryLabel: 'Recover access',
  },
  offline_lockout: {
    kind: 'warning',
    title: 'Too many incorrect PINs.',
    message: 'We’ve removed your saved figures from this phone. Sign in when you’re online.',
  },
  suspension: {
    kind: 'error',
    title: 'Your online access is suspended.',
    message: 'Please contact your relationship manager to restore it.',
  },
  password_recovery: RECOVERY_REQUESTED,
  pin_recovery: RECOVERY_REQUESTED,
};

interface SessionNoticeProps {
  notice: SignInNotice;
  onRecover: () => void;
}

/** Says why the client is back on Sign-in, and what to do next. */
export function SessionNotice({ notice, onRecover }: SessionNoticeProps): ReactElement {
  const { recoveryLabel, ...content } = NOTICES[notice];
  const action = recoveryLabel === undefined ? undefined : { label: recoveryLabel, onPress: onRecover };
  return <Notice {...content} action={action} />;
}
