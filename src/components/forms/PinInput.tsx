import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { DURATION_MS, SPACING } from '../../constants/layout';
import { BAR_MAX_FONT_SCALE } from '../../constants/typography';
import { useTheme } from '../../contexts/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { playHaptic } from '../../services/device/haptics';
import { AppText } from '../common/AppText';
import { PIN_LENGTH, PinDots } from './PinDots';
import { PinPad, type PinVariant } from './PinPad';

const SHAKE_OFFSETS = [-12, 12, -8, 8, 0];
const SHAKE_STEP_MS = DURATION_MS.long / SHAKE_OFFSETS.length;

interface PinInputProps {
  variant: PinVariant;
  /** Called with the sixth digit. The dots clear when it settles, and shake if it returns false. */
  onSubmit: (pin: string) => boolean | Promise<boolean>;
  error?: string | null;
  isDisabled?: boolean;
}

/** The dots, error line and keypad with which every PIN is entered. */
export function PinInput({ variant, onSubmit, error, isDisabled = false }: PinInputProps): ReactElement {
  const { colors } = useTheme();
  const [pin, setPin] = useState('');
  const shakeOffset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: shakeOffset.get() }] }));

  const color = variant === 'gradient' ? 'onGradient' : 'primary';
  const isSubmitting = pin.length === PIN_LENGTH;
  const visibleError = isSubmitting ? null : error;
  useAnnouncement(visibleError);

  function shakeDots(): void {
    playHaptic('error');
    shakeOffset.set(
      withSequence(...SHAKE_OFFSETS.map((offset) => withTiming(offset, { duration: SHAKE_STEP_MS }))),
    );
  }

  async function submitPin(completePin: string): Promise<void> {
    try {
      const isAccepted = await onSubmit(completePin);
      if (!isAccepted) shakeDots();
    } finally {
      setPin('');
    }
  }

  function appendDigit(digit: string): void {
    const nextPin = pin + digit;
    playHaptic('selection');
    setPin(nextPin);
    if (nextPin.length === PIN_LENGTH) void submitPin(nextPin);
  }

  return (
    <View style={styles.input}>
      <Animated.View style={shakeStyle}>
        <PinDots digitCount={pin.length} color={color} />
      </Animated.View>
      <View style={[styles.status, styles[variant]]}>
        {isSubmitting && <ActivityIndicator color={colors[color]} accessible accessibilityLabel="Checking" />}
        {visibleError ? (
          <AppText
            role="alert"
            variant="label"
            color={variant === 'gradient' ? 'negativeOnGradient' : 'negative'}
            align="center"
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          >
            {visibleError}
          </AppText>
        ) : null}
      </View>
      <PinPad
        variant={variant}
        isDisabled={isDisabled || isSubmitting}
        onDigit={appendDigit}
        onDelete={() => setPin(pin.slice(0, -1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  input: { alignSelf: 'stretch' },
  // The line keeps its height while empty, so that an error does not move the keys.
  status: { justifyContent: 'center', paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  gradient: { minHeight: 56 },
  sheet: { minHeight: SPACING.xxl },
});
