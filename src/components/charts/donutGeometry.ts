import { arc, pie, type PieArcDatum } from 'd3-shape';

import { SIZES } from '../../constants/layout';
import type { Share } from './chartTypes';
import type { Coordinate } from './lineGeometry';

export const DONUT_SIZE = 132;

const INNER_RADIUS = 46;
const SELECTED_OUTER_RADIUS = DONUT_SIZE / 2;
const OUTER_RADIUS = SELECTED_OUTER_RADIUS - 4;
const SLICE_GAP_RADIANS = 0.03;
const CORNER_RADIUS = 2;
/** The ring's touch target extends inwards, to the width of a finger. */
const MIN_TOUCH_RADIUS = SELECTED_OUTER_RADIUS - SIZES.touchTarget;

/** A share with its angles, in radians clockwise from the top. */
type Slice = PieArcDatum<Share>;

export function getSlices(shares: readonly Share[]): Slice[] {
  return pie<Share>()
    .value(({ value }) => Number(value))
    .sort(null)
    .padAngle(SLICE_GAP_RADIANS)([...shares]);
}

/** Returns the SVG path of a slice, around the origin. */
export function getSlicePath(slice: Slice, isSelected: boolean): string {
  const outerRadius = isSelected ? SELECTED_OUTER_RADIUS : OUTER_RADIUS;
  const createPath = arc().cornerRadius(CORNER_RADIUS);
  return createPath({ ...slice, innerRadius: INNER_RADIUS, outerRadius }) ?? '';
}

/** Returns the index of the slice at `touch`, which is relative to the top left, or null in the center. */
export function findSliceIndex(slices: readonly Slice[], touch: Coordinate): number | null {
  const offsetX = touch.x - DONUT_SIZE / 2;
  const offsetY = touch.y - DONUT_SIZE / 2;
  if (Math.hypot(offsetX, offsetY) < MIN_TOUCH_RADIUS) return null;

  const signedAngle = Math.atan2(offsetX, -offsetY);
  const angle = signedAngle < 0 ? signedAngle + 2 * Math.PI : signedAngle;
  return slices.findLastIndex(({ startAngle }) => startAngle <= angle);
}
