import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

/**
 * Refetches a query whenever its screen, which stays mounted behind others, comes to the front. Call it after
 * the query's hook and in the same component, because `refetch` throws until that hook's effect has run.
 */
export function useRefetchOnScreenFocus({ refetch }: { refetch: () => unknown }): void {
  useFocusEffect(useCallback(() => void refetch(), [refetch]));
}
