import type { ReactElement, ReactNode } from 'react';

import { usePreferences } from '../hooks/usePreferences';
import { AmountMaskProvider } from './AmountMaskContext';
import { ThemeProvider } from './ThemeContext';

export function PreferencesProvider({ children }: { children: ReactNode }): ReactElement {
  const { appearance, areAmountsHidden } = usePreferences();
  return (
    <ThemeProvider appearance={appearance}>
      <AmountMaskProvider isMasked={areAmountsHidden}>{children}</AmountMaskProvider>
    </ThemeProvider>
  );
}
