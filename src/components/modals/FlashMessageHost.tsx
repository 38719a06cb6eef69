import type { ReactElement } from 'react';
import FlashMessage from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '../../constants/layout';
import { FONTS, TEXT_VARIANTS } from '../../constants/typography';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { IconDisc } from '../common/IconDisc';
import { AnimatedFlashMessage } from './AnimatedFlashMessage';

const DISPLAY_DURATION_MS = 4000;

/** Draws the messages of `showSuccessMessage` and `showErrorMessage`. Mount it once. */
export function FlashMessageHost(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <FlashMessage
      position="top"
      floating
      animated={false}
      MessageComponent={AnimatedFlashMessage}
      statusBarHeight={insets.top}
      duration={DISPLAY_DURATION_MS}
      icon="auto"
      renderFlashMessageIcon={(type) =>
        type === 'success' ? (
          <IconDisc icon="checkmark" tone="positive" size={32} />
        ) : (
          <IconDisc icon="alert" tone="negative" size={32} />
        )
      }
      style={styles.message}
      titleStyle={styles.title}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  message: {
    alignItems: 'center',
    gap: SPACING.md,
    backgroundColor: colors.surface,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: `0 8px 20px ${colors.shadow}`,
  },
  title: { ...TEXT_VARIANTS.label, fontFamily: FONTS.medium, color: colors.text },
}));
