import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { SPACING } from '../../constants/layout';

// The screen's gutter, and a card's border and padding, on both sides.
const CARD_INSET = (SPACING.lg + 1 + SPACING.lg) * 2;

/** Measures a chart's width. Until then it assumes a full-width card, so that the first frame is not blank. */
export function useChartWidth(): [width: number, handleLayout: (event: LayoutChangeEvent) => void] {
  const { width: windowWidth } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth - CARD_INSET);

  const handleLayout = ({ nativeEvent }: LayoutChangeEvent): void => {
    // A screen that another one covers can be laid out with no width.
    if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
  };

  return [width, handleLayout];
}
