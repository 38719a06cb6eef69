import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { BAR_MAX_FONT_SCALE } from '../../constants/typography';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface HeaderBannerProps {
  icon: IconName;
  text: string;
  /** Spoken in place of a `text` that changes too often to announce. */
  announcement?: string;
}

/** A warning strip directly below the status bar. */
export function HeaderBanner({ icon, text, announcement = text }: HeaderBannerProps): ReactElement {
  const styles = useStyles();
  const isScreenFocused = useIsScreenFocused();
  useAnnouncement(isScreenFocused ? announcement : null);

  return (
    <View style={styles.banner}>
      <Icon name={icon} size={16} color="warning" />
      <AppText
        variant="footnote"
        weight="medium"
        color="warning"
        isTabular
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
