import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { BAR_MAX_FONT_SCALE } from '../../constants/typography';
import { AppText } from './AppText';

const LONG_TITLE_LENGTH = 28;

export interface TitleBarProps {
  title: string;
  /** A small line above the title, such as a greeting. */
  overline?: string;
  actions?: ReactNode;
}

/** The serif title and round buttons of a tab's first screen, drawn on the gradient. */
export function TitleBar({ title, overline, actions }: TitleBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={styles.titles}>
        {overline !== undefined && (
          <AppText variant="footnote" color="onGradientMuted" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {overline}
          </AppText>
        )}
        <AppText
          role="heading"
          variant={overline === undefined ? 'title' : 'heading'}
          color="onGradient"
          style={title.length > LONG_TITLE_LENGTH && styles.longTitle}
        >
          {title}
        </AppText>
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  titles: { flex: 1 },
  longTitle: { fontSize: 16, lineHeight: 22 },
});
