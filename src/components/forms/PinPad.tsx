import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { RADIUS, SIZES, SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const DIGIT_ROWS = ['123', '456', '789'];
const MAX_ROUND_KEY_SIZE = 76;
const ROUND_KEY_WINDOW_RATIO = 0.092;

/** `gradient` has round keys for a full screen, and `sheet` has wide keys for a panel. */
export type PinVariant = 'gradient' | 'sheet';

interface PinPadProps {
  variant: PinVariant;
  isDisabled: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
}

export function PinPad({ variant, isDisabled, onDigit, onDelete }: PinPadProps): ReactElement {
  const styles = useStyles();
  const { height: windowHeight } = useWindowDimensions();

  const isRound = variant === 'gradient';
  const color = isRound ? 'onGradient' : 'text';
  const keySize = Math.min(Math.round(windowHeight * ROUND_KEY_WINDOW_RATIO), MAX_ROUND_KEY_SIZE);
  const keyStyle = [styles.key, isRound ? { width: keySize, height: keySize } : styles.wideKey];
  const rowStyle = [styles.row, { gap: isRound ? SPACING.xl : SPACING.sm }];

  function renderDigitKey(digit: string): ReactElement {
    return (
      <Touchable
        key={digit}
        aria-label={digit}
        disabled={isDisabled}
        onPress={() => onDigit(digit)}
        style={[keyStyle, styles[variant]]}
      >
        <AppText variant={isRound ? 'title' : 'heading'} weight="regular" color={color}>
          {digit}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={{ gap: isRound ? keySize / 5 : SPACING.sm }}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={rowStyle}>
          {[...digits].map(renderDigitKey)}
        </View>
      ))}
      <View style={rowStyle}>
        <View style={keyStyle} />
        {renderDigitKey('0')}
        <Touchable aria-label="Delete" disabled={isDisabled} onPress={onDelete} style={keyStyle}>
          <Icon name="backspace-outline" size={26} color={color} />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', justifyContent: 'center' },
  key: { alignItems: 'center' },
  // Yoga adds growth to minWidth, so the blank key needs the same one as a Touchable.
  wideKey: { flex: 1, minWidth: SIZES.touchTarget, height: SIZES.button },
  gradient: { borderRadius: RADIUS.pill, backgroundColor: colors.gradientControl },
  sheet: { borderRadius: RADIUS.control, backgroundColor: colors.surfaceMuted },
}));
