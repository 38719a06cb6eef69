import { useWindowDimensions } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 290;

/** Returns whether the font scale leaves too little width for two columns of text. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}
