import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/common/Chip';
import { Divider } from '../../../components/lists/Divider';
import { OptionRow } from '../../../components/lists/OptionRow';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import { SPACING } from '../../../constants/layout';
import { joinLabels } from '../../../utils/text';
import type { YearOptions } from './documentFilters';
import { YearColumn } from './YearColumn';

const ANY_YEAR_LABEL = 'Any year';

interface YearChipProps {
  options: YearOptions;
  year: string | undefined;
  onChange: (year: string | undefined) => void;
}

/** A chip whose sheet offers calendar years and UK tax years side by side. */
export function YearChip({ options, year, onChange }: YearChipProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const label = year ?? ANY_YEAR_LABEL;

  function selectYear(newYear: string | undefined): void {
    setIsOpen(false);
    onChange(newYear);
  }

  return (
    <>
      <Chip
        kind="menu"
        label={label}
        accessibilityLabel={joinLabels('Year', label)}
        isSelected={year !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isOpen={isOpen} title="Year" onClose={() => setIsOpen(false)}>
        <View role="radiogroup">
          <OptionRow
            label={ANY_YEAR_LABEL}
            isSelected={year === undefined}
            onPress={() => selectYear(undefined)}
          />
          <Divider />
          <View style={styles.columns}>
            <YearColumn
              title="Calendar year"
              description="By date of issue"
              years={options.calendarYears}
              selectedYear={year}
              onSelect={selectYear}
            />
            <YearColumn
              title="UK tax year"
              description="6 April to 5 April"
              years={options.taxYears}
              selectedYear={year}
              onSelect={selectYear}
            />
          </View>
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xxl },
});
