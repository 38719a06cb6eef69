import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { joinLabels } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { Field, type FieldProps } from './Field';
import { FieldBox } from './FieldBox';

interface PickerFieldProps extends FieldProps {
  valueText: string | undefined;
  placeholder: string;
  icon: IconName;
  isOpen: boolean;
  onPress: () => void;
}

/** A button that looks like a text field and opens a picker. */
export function PickerField({
  valueText,
  placeholder,
  icon,
  isOpen,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const { label, error, hint } = fieldProps;
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={joinLabels(label, valueText)}
        accessibilityHint={error ?? hint}
        onPress={onPress}
      >
        <FieldBox isFocused={isOpen} hasError={error !== undefined}>
          <AppText
            variant="callout"
            color={valueText === undefined ? 'textMuted' : 'text'}
            style={styles.value}
          >
            {valueText ?? placeholder}
          </AppText>
          <Icon name={icon} color="textMuted" />
        </FieldBox>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: SPACING.sm },
});
