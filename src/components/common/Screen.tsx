import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';

import { createThemedStyles } from '../../contexts/ThemeContext';

/** The root of a screen. It shrinks above the keyboard, which an edge-to-edge Android window does not. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
