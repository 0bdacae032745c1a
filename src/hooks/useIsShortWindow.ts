import { useWindowDimensions } from 'react-native';

const SHORT_HEIGHT_LIMIT = 680;

/** True on a small phone, and on a larger one whose system font size leaves as little room. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < SHORT_HEIGHT_LIMIT;
}
