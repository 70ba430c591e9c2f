import { type Ref, useState } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  StyleSheet,
} from 'react-native';

import { colors, MAX_FONT_SCALE, radius, sizes, spacing, typography } from '@/constants/theme';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
  isInvalid?: boolean;
}

export function TextInput({ isInvalid, style, onBlur, ...props }: TextInputProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <NativeTextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.slate}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        controlStyles.box,
        styles.text,
        isFocused && styles.focused,
        isInvalid && controlStyles.invalid,
        style,
      ]}
      onFocus={() => setIsFocused(true)}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      {...props}
    />
  );
}

/** The frame that text inputs and pickers share. */
export const controlStyles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    paddingHorizontal: 14,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger },
});

const styles = StyleSheet.create({
  // A line height would push a single line off centre on iOS.
  text: {
    paddingVertical: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  focused: { borderColor: colors.slate },
});
