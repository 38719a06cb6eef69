import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WINDOW_WIDTH = 350;

/** Returns whether icons and avatars would leave too little width for the text beside them. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
}
