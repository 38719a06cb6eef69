import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Divider } from '../../../components/lists/Divider';
import { OptionRow } from '../../../components/lists/OptionRow';
import { SPACING } from '../../../constants/layout';
import { useIsLargeText } from '../../../hooks/useIsLargeText';

interface YearColumnProps {
  title: string;
  description: string;
  years: string[];
  selectedYear: string | undefined;
  onSelect: (year: string) => void;
}

export function YearColumn({
  title,
  description,
  years,
  selectedYear,
  onSelect,
}: YearColumnProps): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.column, isLargeText && styles.fullWidth]}>
      <AppText role="heading" variant="label" weight="semibold">
        {title}
      </AppText>
      <AppText variant="footnote" color="textMuted" style={styles.description}>
        {description}
      </AppText>
      {years.map((year, index) => (
        <Fragment key={year}>
          {index > 0 && <Divider />}
          <OptionRow label={year} isSelected={year === selectedYear} onPress={() => onSelect(year)} />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexBasis: 0, paddingTop: SPACING.lg },
  fullWidth: { flexBasis: '100%' },
  description: { marginBottom: SPACING.xs },
});
