import { useWindowDimensions } from 'react-native';

const MIN_FULL_LAYOUT_HEIGHT = 820;

/** True on a small phone or with large text, where decoration would push the main action out of view. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_FULL_LAYOUT_HEIGHT;
}
