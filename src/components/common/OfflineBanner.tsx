import { isToday } from 'date-fns';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { BAR_MAX_FONT_SCALE } from '../../constants/typography';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { useAppSelector } from '../../store/hooks';
import { formatDate } from '../../utils/dates';
import { AppText } from './AppText';
import { Icon } from './Icon';

function formatBannerText(fetchedAt: number | undefined): string {
  if (fetchedAt === undefined) return 'Offline';
  const time = formatDate(new Date(fetchedAt).toISOString(), isToday(fetchedAt) ? 'time' : 'dateTime');
  return `Offline – figures as of ${time}`;
}

export function OfflineBanner(): ReactElement | null {
  const styles = useStyles();
  const isOffline = useIsOffline();
  const isScreenFocused = useIsScreenFocused();
  const cacheEntry = useAppSelector(({ offlineCache }) => offlineCache.dashboard ?? offlineCache.documents);
  const text = formatBannerText(cacheEntry?.fetchedAt);
  useAnnouncement(isOffline && isScreenFocused ? text : null);

  if (!isOffline) return null;

  return (
    <View style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} color="warning" />
      <AppText
        variant="footnote"
        weight="medium"
        color="warning"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    minHeight: SPACING.xxl,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    backgroundColor: colors.warningTint,
  },
  text: { flexShrink: 1 },
}));
