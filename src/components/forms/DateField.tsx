import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { formatDate, type DateStyle } from '../../utils/dates';
import { joinLabels } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { DatePicker } from '../modals/DatePicker';
import { Field, type FieldProps } from './Field';
import { FieldBox } from './FieldBox';

/** All dates are `YYYY-MM-DD`. */
interface DateFieldProps extends FieldProps {
  value: string;
  onChange: (date: string) => void;
  minDate: string;
  maxDate: string;
  dateStyle?: DateStyle;
}

/** A button that looks like a text field and opens the date picker. */
export function DateField({ label, hint, error, dateStyle, ...pickerProps }: DateFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const dateText = formatDate(pickerProps.value, dateStyle);

  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        aria-label={joinLabels(label, dateText)}
        accessibilityHint={error ?? hint}
        onPress={() => setIsOpen(true)}
      >
        <FieldBox isFocused={isOpen} hasError={error !== undefined}>
          <AppText variant="callout" style={styles.date}>
            {dateText}
          </AppText>
          <Icon name="calendar-outline" color="textMuted" />
        </FieldBox>
      </Touchable>
      {isOpen && <DatePicker {...pickerProps} title={label} onClose={() => setIsOpen(false)} />}
    </Field>
  );
}

const styles = StyleSheet.create({
  date: { flex: 1, paddingVertical: SPACING.sm },
});
