import { useWindowDimensions } from 'react-native';

/** Returns the window's width divided by the font scale, which measures how much text fits on a line. */
export function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
