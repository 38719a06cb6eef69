import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/common/Button';
import { DateField } from '../../../components/forms/DateField';
import { SPACING } from '../../../constants/layout';
import { createCustomRange, subtractMonths, type DateRange } from './dateRanges';

const MIN_DATE = '1980-01-01';

interface CustomRangeFormProps {
  currentDate: string;
  initialRange: DateRange;
  onApply: (range: DateRange) => void;
}

export function CustomRangeForm({ currentDate, initialRange, onApply }: CustomRangeFormProps): ReactElement {
  const [from, setFrom] = useState(initialRange.from ?? subtractMonths(currentDate, 1));
  const [to, setTo] = useState(initialRange.to ?? currentDate);
  const isReversed = from > to;

  return (
    <View style={styles.form}>
      <DateField label="From" value={from} onChange={setFrom} minDate={MIN_DATE} maxDate={currentDate} />
      <DateField
        label="To"
        value={to}
        onChange={setTo}
        minDate={MIN_DATE}
        maxDate={currentDate}
        error={isReversed ? 'Choose a date on or after the From date' : undefined}
      />
      <Button
        label="Show transactions"
        isDisabled={isReversed}
        onPress={() => onApply(createCustomRange(from, to))}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.lg },
  button: { marginTop: SPACING.sm },
});
