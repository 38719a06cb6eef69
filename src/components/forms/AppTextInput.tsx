import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { SIZES } from '../../constants/layout';
import { FONTS, TEXT_VARIANTS } from '../../constants/typography';
import { useTheme } from '../../contexts/ThemeContext';
import { useReportActivity } from '../../hooks/useReportActivity';
import { MAX_FONT_SCALE } from '../common/AppText';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed input without a frame. Typing in it restarts the idle timeout. */
export function AppTextInput({ style, onChangeText, ...inputProps }: AppTextInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const reportActivity = useReportActivity();
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...inputProps}
      onChangeText={(text) => {
        reportActivity();
        onChangeText?.(text);
      }}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: TEXT_VARIANTS.callout.fontSize,
    // The surrounding frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
