import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';

import { useIsOffline } from '../../../hooks/useIsOffline';
import type { AvailableCash } from '../../../services/api/api.generated';
import { useGetAvailableCashQuery } from '../../../services/api/paymentsApi';

const POLL_INTERVAL_MS = 10_000;

export interface LiveCash {
  balance: AvailableCash | undefined;
  /** False while the app is offline or the latest refresh has failed. */
  isLive: boolean;
}

export function useLiveCash(cashAccountId: string | undefined): LiveCash {
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();
  const { currentData: balance, error } = useGetAvailableCashQuery(cashAccountId ?? skipToken, {
    refetchOnMountOrArgChange: true,
    pollingInterval: isFocused && !isOffline ? POLL_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  });
  return { balance, isLive: !isOffline && error === undefined };
}
