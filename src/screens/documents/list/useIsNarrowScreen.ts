import { useWindowDimensions } from 'react-native';

const MIN_FULL_LAYOUT_WIDTH = 360;

/** Returns whether the list must shorten its chips and omit its icons, so that its text fits. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_FULL_LAYOUT_WIDTH;
}
