import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATION_MS, SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';

interface BackdropProps {
  justifyContent: 'center' | 'flex-end';
  onClose: () => void;
  children: ReactNode;
}

/** Dims the screen, and closes on a tap outside, Android's back button or VoiceOver's escape gesture. */
export function Backdrop({ justifyContent, onClose, children }: BackdropProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAndroidBackButton(onClose);

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      onAccessibilityEscape={onClose}
      style={[styles.fill, { justifyContent, paddingTop: insets.top + SPACING.xl }]}
    >
      <Animated.View
        entering={FadeIn.duration(DURATION_MS.medium)}
        exiting={FadeOut.duration(DURATION_MS.short)}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      >
        <Pressable
          testID="backdrop"
          accessible={false}
          tabIndex={-1}
          onPress={() => onClose()}
          style={styles.fill}
        />
      </Animated.View>
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1, overflow: 'hidden' },
  backdrop: { backgroundColor: colors.backdrop },
}));
