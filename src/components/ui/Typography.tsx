import { Text, type TextProps } from 'react-native';

import {
  type ColorName,
  MAXIMUM_HEADING_SCALES,
  MAXIMUM_TEXT_SCALE,
  type TextVariant,
  textVariants,
  useColors,
} from '@/theme';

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
  const maximumScale = MAXIMUM_HEADING_SCALES[variant] ?? MAXIMUM_TEXT_SCALE;
  return (
    <Text
      maxFontSizeMultiplier={Math.max(1, maximumScale / scale)}
      {...textProps}
      style={[
        face,
        { color: colors[color], fontSize: fontSize * scale, lineHeight: lineHeight * scale },
        style,
      ]}
    />
  );
}
