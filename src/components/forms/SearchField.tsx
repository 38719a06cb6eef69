import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { Icon } from '../common/Icon';
import { TextLink } from '../common/TextLink';
import { AppTextInput } from './AppTextInput';

const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  /** The placeholder and accessibility label, such as "Search holdings". */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onCancel: () => void;
}

/** A full-width search bar that a search button reveals. It takes the focus when it mounts empty. */
export function SearchField({ label, value, onChangeText, onCancel }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.box}>
        <Icon name="search-outline" size={18} color="textMuted" />
        <AppTextInput
          role="searchbox"
          accessibilityLabel={label}
          placeholder={label}
          value={value}
          onChangeText={onChangeText}
          maxLength={MAX_SEARCH_LENGTH}
          autoFocus={value === ''}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          clearButtonMode="while-editing"
        />
      </View>
      <TextLink label="Cancel" accessibilityLabel="Cancel search" onPress={onCancel} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.surface,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
}));
