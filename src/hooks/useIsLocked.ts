import { useAppSelector } from '../store/hooks';
import { selectIsLocked } from '../store/selectors';

/** Returns whether PIN entry or another sign-in step covers the tabs, which stay mounted behind it. */
export function useIsLocked(): boolean {
  return useAppSelector(selectIsLocked);
}
