import { useState, type ReactElement } from 'react';

import { formatDate, type DateStyle } from '../../utils/dates';
import { DatePicker } from '../modals/DatePicker';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

/** All dates are `YYYY-MM-DD`. */
interface DateFieldProps extends FieldProps {
  /** An empty string means that no date is chosen. */
  value: string;
  onChange: (date: string) => void;
  minDate: string;
  maxDate: string;
  /** The date at which the picker opens while `value` is empty. */
  initialDate?: string;
  dateStyle?: DateStyle;
  placeholder?: string;
}

export function DateField({
  value,
  onChange,
  minDate,
  maxDate,
  initialDate = maxDate,
  dateStyle,
  placeholder = 'Choose a date',
  ...fieldProps
}: DateFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={value === '' ? undefined : formatDate(value, dateStyle)}
        placeholder={placeholder}
        icon="calendar-outline"
        isOpen={isOpen}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          title={fieldProps.label}
          value={value || initialDate}
          minDate={minDate}
          maxDate={maxDate}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
