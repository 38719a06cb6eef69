import type { ColorName } from '../constants/colors';
import { getSignDirection } from './numbers';

/** Returns the color of a formatted change. Zero, masked and missing values are muted. */
export function getChangeColor(signedText: string, isOnGradient = false): ColorName {
  const direction = getSignDirection(signedText);
  if (isOnGradient) return direction ? `${direction}OnGradient` : 'onGradientMuted';
  return direction ?? 'textMuted';
}
