import { useEffect, type ReactElement, type ReactNode } from 'react';

import { usePreferences } from '../hooks/usePreferences';
import { AmountMaskProvider } from './AmountMaskContext';
import { useDevice } from './DeviceContext';
import { ThemeProvider } from './ThemeContext';

export function PreferencesProvider({ children }: { children: ReactNode }): ReactElement {
  const { appearance, areAmountsHidden } = usePreferences();
  const { setNativeAppearance } = useDevice();

  useEffect(() => {
    setNativeAppearance(appearance);
  }, [appearance, setNativeAppearance]);

  return (
    <ThemeProvider appearance={appearance}>
      <AmountMaskProvider isMasked={areAmountsHidden}>{children}</AmountMaskProvider>
    </ThemeProvider>
  );
}
