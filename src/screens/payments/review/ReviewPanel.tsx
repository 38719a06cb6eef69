import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../components/common/AppText';
import { RADIUS, SPACING } from '../../../constants/layout';
import { BAR_MAX_FONT_SCALE } from '../../../constants/typography';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { joinLabels } from '../../../utils/text';

interface ReviewPanelProps {
  title: string;
  message: string;
  children: ReactNode;
}

/** The panel at the foot of Review. It announces each new title with its message. */
export function ReviewPanel({ title, message, children }: ReviewPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(joinLabels(title, message));

  return (
    <View style={styles.panel}>
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}
      >
        <AppText role="heading" weight="semibold" align="center" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {title}
        </AppText>
        <AppText
          variant="footnote"
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.message}
        >
          {message}
        </AppText>
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    // At a large text size, an error can make the content taller than the screen.
    maxHeight: '100%',
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    boxShadow: `0 -2px 12px ${colors.shadow}`,
  },
  content: { padding: SPACING.lg },
  message: { marginTop: SPACING.xxs, marginBottom: SPACING.md },
}));
