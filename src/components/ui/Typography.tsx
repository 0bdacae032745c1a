import { Text, type TextProps } from 'react-native';

import { type ColorName, type TextVariant, textVariants, useColors } from '@/theme';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  /** Multiplies the variant's size. Legal text passes the user's `fontScale`. */
  scale?: number;
};

export function Typography({
  variant = 'body',
  color = 'text',
  scale = 1,
  style,
  ...textProps
}: Props) {
  const colors = useColors();
  const { fontSize, lineHeight, ...face } = textVariants[variant];
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        face,
        { color: colors[color], fontSize: fontSize * scale, lineHeight: lineHeight * scale },
        style,
      ]}
    />
  );
}
