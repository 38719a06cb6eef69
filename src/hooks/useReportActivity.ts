import { useCallback } from 'react';

import { reportActivity } from '../store/activityThunks';
import { useAppDispatch } from '../store/hooks';

/** Returns a throttled function that restarts the idle timeout, for input that is not a touch on a view. */
export function useReportActivity(): () => void {
  const dispatch = useAppDispatch();
  return useCallback(() => dispatch(reportActivity()), [dispatch]);
}
