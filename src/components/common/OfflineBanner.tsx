import { isToday } from 'date-fns/isToday';
import type { ReactElement } from 'react';

import { useIsOffline } from '../../hooks/useIsOffline';
import { useAppSelector } from '../../store/hooks';
import { formatDate } from '../../utils/dates';
import { HeaderBanner } from './HeaderBanner';

function formatBannerText(fetchedAt: number | undefined): string {
  if (fetchedAt === undefined) return 'Offline';
  const time = formatDate(new Date(fetchedAt).toISOString(), isToday(fetchedAt) ? 'time' : 'dateTime');
  return `Offline – figures as of ${time}`;
}

export function OfflineBanner(): ReactElement | null {
  const isOffline = useIsOffline();
  const cacheEntry = useAppSelector(({ offlineCache }) => offlineCache.dashboard ?? offlineCache.documents);
  if (!isOffline) return null;

  return <HeaderBanner icon="cloud-offline-outline" text={formatBannerText(cacheEntry?.fetchedAt)} />;
}
