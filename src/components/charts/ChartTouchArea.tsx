import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { findNearestIndex } from './findNearestIndex';

/** A drag belongs to the chart if it first moves this far sideways, and to the scroll view if vertically. */
const DRAG_THRESHOLD = 8;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ChartTouchAreaProps {
  /** The x of each point or bar. */
  positions: readonly number[];
  selectedIndex: number;
  onSelect: (index: number) => void;
  accessibilityLabel: string;
  /** What a screen reader says about the selected point or bar. */
  accessibilityValueText: string;
  children: ReactNode;
}

/** Selects the position nearest to a tap or a sideways drag. A screen reader steps through the positions. */
export function ChartTouchArea({
  positions,
  selectedIndex,
  onSelect,
  accessibilityLabel,
  accessibilityValueText,
  children,
}: ChartTouchAreaProps): ReactElement {
  const gesture = useMemo(() => {
    const selectNearest = ({ x }: { x: number }): void => onSelect(findNearestIndex(positions, x));
    const pan = Gesture.Pan()
      .withTestId('chart-pan')
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onStart(selectNearest)
      .onUpdate(selectNearest);
    const tap = Gesture.Tap()
      .withTestId('chart-tap')
      .runOnJS(true)
      .maxDistance(DRAG_THRESHOLD)
      .onEnd(selectNearest);
    return Gesture.Race(pan, tap);
  }, [positions, onSelect]);

  const handleAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const nextIndex = selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1);
    if (nextIndex >= 0 && nextIndex < positions.length) onSelect(nextIndex);
  };

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        // iOS gives role="slider" no trait, so VoiceOver would not offer to adjust the value.
        accessibilityRole="adjustable"
        aria-label={accessibilityLabel}
        aria-valuemin={0}
        aria-valuemax={positions.length - 1}
        aria-valuenow={selectedIndex}
        aria-valuetext={accessibilityValueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
