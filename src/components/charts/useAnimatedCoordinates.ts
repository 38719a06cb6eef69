import { useEffect, useRef } from 'react';
import {
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';

import { DURATION_MS } from '../../constants/layout';
import { findNearestIndex } from './findNearestIndex';
import type { Coordinate } from './lineGeometry';

interface PointTransition {
  x: number;
  startY: number;
  endY: number;
}

/** Starts each new point at the previous line's height, so that the two lines may differ in point count. */
function createTransitions(previous: readonly Coordinate[], next: readonly Coordinate[]): PointTransition[] {
  const previousPositions = previous.map(({ x }) => x);
  return next.map(({ x, y }) => ({
    x,
    startY: previous[findNearestIndex(previousPositions, x)]?.y ?? y,
    endY: y,
  }));
}

/** Follows `coordinates` on the UI thread, moving from each line to the next. */
export function useAnimatedCoordinates(coordinates: readonly Coordinate[]): DerivedValue<Coordinate[]> {
  const isMotionReduced = useReducedMotion();
  const previousCoordinatesRef = useRef(coordinates);
  const transitions = useSharedValue(coordinates.map(({ x, y }) => ({ x, startY: y, endY: y })));
  const progress = useSharedValue(1);

  useEffect(() => {
    if (coordinates === previousCoordinatesRef.current) return;
    transitions.set(createTransitions(previousCoordinatesRef.current, coordinates));
    previousCoordinatesRef.current = coordinates;
    if (isMotionReduced) return;
    progress.set(0);
    progress.set(withTiming(1, { duration: DURATION_MS.long }));
  }, [coordinates, isMotionReduced, progress, transitions]);

  return useDerivedValue(() => {
    const fraction = progress.get();
    return transitions.get().map(({ x, startY, endY }) => ({ x, y: startY + (endY - startY) * fraction }));
  });
}
