import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '../../constants/colors';
import { RADIUS, SIZES, SPACING } from '../../constants/layout';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'destructiveSecondary';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'primary',
  destructive: 'onPrimary',
  destructiveSecondary: 'negative',
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, styles[variant], style]}
    >
      {isLoading && <ActivityIndicator color={colors[labelColor]} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} color={labelColor} />}
      <AppText variant="callout" weight="semibold" color={labelColor} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.inputBorder },
  destructive: { backgroundColor: colors.negative },
  destructiveSecondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  label: { flexShrink: 1 },
}));
