import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface OptionRowProps {
  label: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({ label, description, isSelected, onPress }: OptionRowProps): ReactElement {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.row}>
      <View style={styles.texts}>
        <AppText weight={isSelected ? 'semibold' : 'medium'}>{label}</AppText>
        {description !== undefined && (
          <AppText variant="footnote" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'primary' : 'inputBorder'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, gap: SPACING.xxs },
});
