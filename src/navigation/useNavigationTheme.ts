import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { FONTS } from '../constants/typography';
import { useTheme } from '../contexts/ThemeContext';

// The regular font has the normal weight, which Android needs in order to use a loaded family.
const FONT = { ...DefaultTheme.fonts.regular, fontFamily: FONTS.medium };

export function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  return useMemo(
    () => ({
      dark: scheme === 'dark',
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.primary,
      },
      fonts: { regular: FONT, medium: FONT, bold: FONT, heavy: FONT },
    }),
    [scheme, colors],
  );
}
