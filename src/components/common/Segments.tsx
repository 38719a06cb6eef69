import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { SPACING } from '../../constants/layout';
import { BAR_MAX_FONT_SCALE } from '../../constants/typography';
import { createThemedStyles } from '../../contexts/ThemeContext';
import type { Option } from '../../types/option';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentsProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string>({
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="label"
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'primary' : 'textMuted'}
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  content: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  segment: {
    flexGrow: 1,
    minHeight: 46,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.xxs,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.primary },
}));
