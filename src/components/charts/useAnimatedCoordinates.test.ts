import { act, renderHook } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { DURATION_MS } from '../../constants/layout';
import { useAnimatedCoordinates } from './useAnimatedCoordinates';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const PREVIOUS_LINE = [0, 100].map((x) => ({ x, y: 0 }));
const NEXT_LINE = [0, 50, 100].map((x) => ({ x, y: 100 }));

function getCoordinatesAfter(elapsedMs, { isMotionReduced = false } = {}) {
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  const { result, rerender } = renderHook(useAnimatedCoordinates, { initialProps: PREVIOUS_LINE });
  rerender(NEXT_LINE);
  act(() => jest.advanceTimersByTime(elapsedMs));
  return result.current.get();
}

it('passes between the previous line and the next', () => {
  const [{ y }] = getCoordinatesAfter(DURATION_MS.long / 2);

  expect(Math.abs(y - 50)).toBeLessThan(30);
});

it('ends on the next line', () => {
  expect(getCoordinatesAfter(DURATION_MS.long * 2)).toEqual(NEXT_LINE);
});

it('skips the transition when motion is reduced', () => {
  expect(getCoordinatesAfter(DURATION_MS.long / 2, { isMotionReduced: true })).toEqual(NEXT_LINE);
});
