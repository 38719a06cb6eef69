import { useState, type ReactElement } from 'react';

import type { Option } from '../../types/option';
import { joinLabels } from '../../utils/text';
import { Chip } from '../common/Chip';
import { OptionSheet } from '../modals/OptionSheet';

interface SelectChipProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Defaults to the selected option's label. */
  label?: string;
  /** Fills the chip, to show that a filter applies. */
  isSelected?: boolean;
}

export function SelectChip<Value extends string | null>({
  title,
  options,
  value,
  onChange,
  label = options.find((option) => option.value === value)?.label,
  isSelected,
}: SelectChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        kind="menu"
        label={label ?? title}
        accessibilityLabel={joinLabels(title, label)}
        isSelected={isSelected}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={title}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
