/** Returns the index of the element of `positions` that is nearest to `target`. */
export function findNearestIndex(positions: readonly number[], target: number): number {
  const distances = positions.map((position) => Math.abs(position - target));
  return distances.indexOf(Math.min(...distances));
}
