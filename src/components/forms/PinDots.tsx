import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../constants/colors';
import { RADIUS, SPACING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';

export const PIN_LENGTH = 6;

interface PinDotsProps {
  digitCount: number;
  color: ColorName;
}

export function PinDots({ digitCount, color }: PinDotsProps): ReactElement {
  const dotColor = useTheme().colors[color];
  return (
    <View
      accessible
      role="img"
      aria-label={`${digitCount} of ${PIN_LENGTH} digits entered`}
      style={styles.row}
    >
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            { borderColor: dotColor, backgroundColor: index < digitCount ? dotColor : 'transparent' },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.lg },
  dot: { width: 14, height: 14, borderRadius: RADIUS.pill, borderWidth: 1.5 },
});
