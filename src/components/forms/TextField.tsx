import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Icon, type IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Field, type FieldProps } from './Field';
import { FieldBox } from './FieldBox';

const SECRET_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

export interface TextFieldProps extends FieldProps, AppTextInputProps {
  value: string;
  icon?: IconName;
  /** Hides the text, and adds a button that reveals it. */
  isSecret?: boolean;
  /** Shows a counter. Unlike `maxLength`, it does not cut pasted text. */
  characterLimit?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  icon,
  isSecret = false,
  characterLimit,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isLargeText = useIsLargeText();
  const counter = characterLimit === undefined ? undefined : `${inputProps.value.length}/${characterLimit}`;

  return (
    <Field label={label} hint={hint} error={error} counter={counter}>
      <FieldBox isFocused={isFocused} hasError={error !== undefined}>
        {icon && !isLargeText && <Icon name={icon} color={isFocused ? 'primary' : 'textMuted'} />}
        {leading}
        <AppTextInput
          accessibilityLabel={label}
          accessibilityHint={error ?? hint}
          secureTextEntry={isSecret && !isRevealed}
          {...(isSecret && SECRET_INPUT_PROPS)}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
        {isSecret && (
          <View style={styles.revealButton}>
            <IconButton
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              accessibilityLabel={`${isRevealed ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
              color="textMuted"
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  revealButton: { marginRight: -SPACING.sm },
});
