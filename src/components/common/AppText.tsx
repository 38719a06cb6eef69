import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '../../constants/colors';
import { BAR_MAX_FONT_SCALE, FONTS, TEXT_VARIANTS, type TextVariant } from '../../constants/typography';
import { useTheme } from '../../contexts/ThemeContext';

export const MAX_FONT_SCALE = 2;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: 'regular' | 'medium' | 'semibold';
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width, so that figures line up in a column. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  align,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  // At a larger scale, one word of a title can be wider than a small phone.
  const isTitle = variant === 'heading' || variant === 'title';
  return (
    <Text
      maxFontSizeMultiplier={isTitle ? BAR_MAX_FONT_SCALE : MAX_FONT_SCALE}
      {...textProps}
      style={[
        TEXT_VARIANTS[variant],
        weight && { fontFamily: FONTS[weight] },
        isTabular && styles.tabular,
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
