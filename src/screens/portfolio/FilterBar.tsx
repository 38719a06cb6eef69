import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/common/IconButton';
import { SearchField } from '../../components/forms/SearchField';
import { SPACING } from '../../constants/layout';

interface FilterBarProps {
  searchLabel: string;
  /** Null while the search field is closed. */
  search: string | null;
  onSearchChange: (search: string | null) => void;
  action?: ReactNode;
  children: ReactNode;
}

/** A segment's chips, which wrap, with its search and one more button always in view beside them. */
export function FilterBar({
  searchLabel,
  search,
  onSearchChange,
  action,
  children,
}: FilterBarProps): ReactElement {
  return (
    <View>
      {search !== null && (
        <SearchField
          label={searchLabel}
          value={search}
          onChangeText={onSearchChange}
          onCancel={() => onSearchChange(null)}
        />
      )}
      <View style={styles.row}>
        <View style={styles.chips}>{children}</View>
        <View style={styles.buttons}>
          {search === null && (
            <IconButton
              icon="search-outline"
              variant="outlined"
              accessibilityLabel={searchLabel}
              onPress={() => onSearchChange('')}
            />
          )}
          {action}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
  chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  buttons: { flexDirection: 'row' },
});
