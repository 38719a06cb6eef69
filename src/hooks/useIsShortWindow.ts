import { useWindowDimensions } from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 720;

/** Returns whether decoration would push a screen's controls out of view at the current font scale. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_TALL_WINDOW_HEIGHT;
}
