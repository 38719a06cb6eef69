import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { SIZES } from '../../constants/layout';
import { useReportActivity } from '../../hooks/useReportActivity';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, a full touch target, and pressed and disabled looks. */
export function Touchable({ style, onPress, ...pressableProps }: TouchableProps): ReactElement {
  const reportActivity = useReportActivity();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={() => {
        // A screen reader or a hardware keyboard presses without a touch.
        reportActivity();
        onPress();
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
