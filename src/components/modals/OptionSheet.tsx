import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Option } from '../../types/option';
import { Divider } from '../lists/Divider';
import { OptionRow } from '../lists/OptionRow';
import { BottomSheet } from './BottomSheet';

interface OptionSheetProps<Value> {
  isOpen: boolean;
  title: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A sheet that picks one option, and closes when it is picked. */
export function OptionSheet<Value extends string | null>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function selectOption(option: Option<Value>): void {
    sheetProps.onClose();
    onChange(option.value);
  }

  return (
    <BottomSheet {...sheetProps}>
      <View role="radiogroup">
        {options.map((option, index) => (
          <Fragment key={String(option.value)}>
            {index > 0 && <Divider />}
            <OptionRow
              label={option.label}
              description={option.description}
              isSelected={option.value === value}
              onPress={() => selectOption(option)}
            />
          </Fragment>
        ))}
      </View>
    </BottomSheet>
  );
}
