import { useEffect, useState } from 'react';

import { useAppSelector } from '../../store/hooks';
import { listTimeouts, type SessionTimeout } from '../../store/sessionTimeouts';

const WARNING_SECONDS = 30;
const SECOND_MS = 1000;

interface TimeoutCountdown {
  kind: SessionTimeout['kind'];
  seconds: number;
}

/** Counts down the last 30 seconds before the next timeout, and returns null until then. */
export function useTimeoutCountdown(): TimeoutCountdown | null {
  const session = useAppSelector((state) => state.session);
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);

  // An unlocked cache stays open when the server's session ends.
  const timeout = listTimeouts(session).find(({ kind }) => kind === 'idle' || !session.isCacheUnlocked);
  if (!timeout) return null;

  const seconds = Math.ceil((timeout.expiresAt - now) / SECOND_MS);
  return seconds > 0 && seconds <= WARNING_SECONDS ? { kind: timeout.kind, seconds } : null;
}
