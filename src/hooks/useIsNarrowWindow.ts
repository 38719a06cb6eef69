import { useScaledWidth } from './useScaledWidth';

const MIN_REGULAR_WIDTH = 350;

/** Returns whether icons and avatars would leave too little width for the text beside them. */
export function useIsNarrowWindow(): boolean {
  return useScaledWidth() < MIN_REGULAR_WIDTH;
}
