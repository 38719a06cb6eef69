import { useState, type ReactElement } from 'react';

import type { Option } from '../../types/option';
import { OptionSheet } from '../modals/OptionSheet';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

interface SelectFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={options.find((option) => option.value === value)?.label}
        placeholder={placeholder}
        icon="chevron-down"
        isOpen={isOpen}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
