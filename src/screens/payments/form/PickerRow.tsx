import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '../../../components/forms/FieldError';
import { ListRow } from '../../../components/lists/ListRow';
import { OptionSheet } from '../../../components/modals/OptionSheet';
import { SPACING } from '../../../constants/layout';
import type { Option } from '../../../types/option';
import { joinLabels } from '../../../utils/text';

interface PickerRowProps {
  /** Names the control and titles its sheet. */
  label: string;
  placeholder: string;
  leading: ReactNode;
  options: Option<string>[];
  value: string;
  /** Replaces the selected option's description in the row. */
  subtitle?: string;
  error?: string;
  /** Replaces `error` while `value` names an option that no longer exists. */
  missingOptionError: string;
  onChange: (value: string) => void;
}

/** A card row that shows the selected option and opens a sheet of all the options. */
export function PickerRow({
  label,
  placeholder,
  leading,
  subtitle,
  error,
  missingOptionError,
  ...sheetProps
}: PickerRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = sheetProps.options.find(({ value }) => value === sheetProps.value);
  const title = selectedOption?.label ?? placeholder;
  const description = subtitle ?? selectedOption?.description;
  const errorMessage = sheetProps.value !== '' && !selectedOption ? missingOptionError : error;

  return (
    <View style={errorMessage !== undefined && styles.withError}>
      <ListRow
        leading={leading}
        title={title}
        subtitle={description}
        accessibilityLabel={joinLabels(label, title, description)}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
      <OptionSheet {...sheetProps} isOpen={isOpen} title={label} onClose={() => setIsOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  withError: { paddingBottom: SPACING.md },
});
