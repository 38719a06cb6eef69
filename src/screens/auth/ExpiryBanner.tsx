import type { ReactElement } from 'react';

import { HeaderBanner } from '../../components/common/HeaderBanner';
import { formatCount } from '../../utils/text';
import { useTimeoutCountdown } from './useTimeoutCountdown';

/** Warns of a timeout that activity cannot postpone. It covers nothing, so the client can finish a task. */
export function ExpiryBanner(): ReactElement | null {
  const countdown = useTimeoutCountdown();
  if (countdown === null || countdown.kind === 'idle') return null;

  return (
    <HeaderBanner
      icon="time-outline"
      text={`Your session ends in ${formatCount(countdown.seconds, 'second')}`}
      announcement="Your session is about to end"
    />
  );
}
