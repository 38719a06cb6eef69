import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { ColorName } from '../../constants/colors';
import { RADIUS } from '../../constants/layout';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICON_SIZES = { plain: 24, outlined: 18, onGradient: 20 };

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  /** `outlined` matches a chip, and `onGradient` is the round button of a header band. */
  variant?: keyof typeof ICON_SIZES;
  color?: ColorName;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  color = variant === 'onGradient' ? 'onGradient' : 'text',
  isDisabled = false,
  isLoading = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.disc, variant !== 'plain' && styles[variant]]}>
        {isLoading ? (
          <ActivityIndicator color={colors[color]} aria-hidden />
        ) : (
          <Icon name={icon} size={ICON_SIZES[variant]} color={color} />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { alignItems: 'center' },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  outlined: {
    width: 36,
    height: 36,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
  onGradient: { width: 40, height: 40, backgroundColor: colors.gradientControl },
}));
