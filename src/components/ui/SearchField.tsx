import { type Ref, useState } from 'react';
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';

import { createThemedStyles, radius, sizes, spacing, textVariants, useColors } from '@/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

type Props = Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing' | 'maxLength' | 'placeholder'> & {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
  style?: StyleProp<ViewStyle>;
};

export function SearchField({ label, placeholder = label, style, ...inputProps }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focusedField, style]}>
      <Icon name="search-outline" size={20} color="textSecondary" />
      <TextInput
        {...inputProps}
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={1.3}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear"
          size={18}
          color="textSecondary"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedField: { borderColor: colors.primary },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: spacing.sm,
    color: colors.text,
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
