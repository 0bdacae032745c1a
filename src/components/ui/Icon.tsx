import Ionicons from '@expo/vector-icons/Ionicons';

import { type ColorName, useColors } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control around an icon carries the label. */
export function Icon({ name, size = 22, color = 'text' }: Props) {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
