import { useAppSelector } from '../store/hooks';
import { selectIsOffline } from '../store/selectors';

export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline);
}
