import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SIZES, SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../contexts/ThemeContext';

interface FieldBoxProps {
  isFocused: boolean;
  hasError: boolean;
  children: ReactNode;
}

export function FieldBox({ isFocused, hasError, children }: FieldBoxProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, (isFocused || hasError) && styles.highlighted, hasError && styles.invalid]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: SIZES.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md + 1,
    paddingVertical: 1,
    backgroundColor: colors.surface,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  // The padding gives up the point that the border gains, so the content does not move.
  highlighted: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 0,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  invalid: { borderColor: colors.negative },
}));
