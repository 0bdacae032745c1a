import { type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { createThemedStyles, sizes, spacing, textVariants, useColors } from '@/theme';

import { type FieldDescription, FieldFrame } from './FieldFrame';

export type TextFieldProps = TextInputProps & FieldDescription & { ref?: Ref<TextInput> };

export function TextField(props: TextFieldProps) {
  const { label, isRequired, hint, errorMessage, style, onFocus, onBlur, ...inputProps } = props;
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const hasFixedHeight = StyleSheet.flatten(style)?.height !== undefined;
  return (
    <FieldFrame
      label={label}
      isRequired={isRequired}
      hint={hint}
      errorMessage={errorMessage}
      isFocused={isFocused}
    >
      <TextInput
        aria-label={label}
        accessibilityHint={errorMessage ?? (isRequired ? 'Required' : hint)}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={2}
        // iOS scrolls a multiline field above the keyboard only if the field itself does not scroll.
        scrollEnabled={hasFixedHeight}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
      />
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    minHeight: sizes.input - 2,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    color: colors.text,
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: {
    minHeight: 104,
    lineHeight: textVariants.body.lineHeight,
    textAlignVertical: 'top',
  },
}));
