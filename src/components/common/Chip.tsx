import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { BAR_MAX_FONT_SCALE } from '../../constants/typography';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** A `toggle` is a checkbox. A `menu` is a button with a chevron, which opens a sheet. */
  kind: 'toggle' | 'menu';
  isSelected?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  kind,
  isSelected = false,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';

  return (
    <Touchable
      role={kind === 'toggle' ? 'checkbox' : 'button'}
      aria-checked={kind === 'toggle' ? isSelected : undefined}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, kind === 'menu' && styles.menu, isSelected && styles.selected]}>
        <AppText
          variant="label"
          weight="medium"
          color={color}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
        {kind === 'menu' && <Icon name="chevron-down" size={14} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { flexShrink: 1 },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    backgroundColor: colors.surface,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  menu: { paddingRight: SPACING.sm },
  label: { flexShrink: 1 },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
