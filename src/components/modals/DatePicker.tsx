import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useDevice } from '../../contexts/DeviceContext';
import { useOverlayRegistry } from '../../contexts/OverlayContext';
import { useTheme } from '../../contexts/ThemeContext';
import type { DatePickerOptions } from '../../types/datePicker';
import { Button } from '../common/Button';
import { BottomSheet } from './BottomSheet';

interface DatePickerProps extends DatePickerOptions {
  title: string;
  onClose: () => void;
}

/** Shows the platform's date picker for as long as it is mounted. */
export function DatePicker({
  title,
  value,
  minDate,
  maxDate,
  onChange,
  onClose,
}: DatePickerProps): ReactElement | null {
  const { datePicker } = useDevice();
  const { isCovered } = useOverlayRegistry();
  const { scheme, colors } = useTheme();
  const [selectedDate, setSelectedDate] = useState(value);

  function confirmDate(date: string): void {
    onClose();
    onChange(date);
  }

  const openDialog = useEffectEvent(() => {
    if (datePicker.kind !== 'dialog') return undefined;
    return datePicker.openDialog({ value, minDate, maxDate, onChange: confirmDate, onDismiss: onClose });
  });
  useEffect(() => (isCovered ? undefined : openDialog()), [isCovered]);

  if (datePicker.kind === 'dialog') return null;

  return (
    <BottomSheet isOpen title={title} onClose={onClose}>
      <View style={styles.calendar}>
        <datePicker.Calendar
          value={selectedDate}
          minDate={minDate}
          maxDate={maxDate}
          onChange={setSelectedDate}
          scheme={scheme}
          accentColor={colors.primary}
        />
      </View>
      <Button label="Done" onPress={() => confirmDate(selectedDate)} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  calendar: { alignItems: 'center', marginBottom: SPACING.lg },
});
