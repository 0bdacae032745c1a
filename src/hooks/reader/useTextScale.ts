import { useWindowDimensions } from 'react-native';

import { MAXIMUM_TEXT_SCALE } from '@/theme';

/** Returns the scale at which the phone draws text that the app scales by `scale`. */
export function useTextScale(scale: number): number {
  return Math.min(scale * useWindowDimensions().fontScale, MAXIMUM_TEXT_SCALE);
}
