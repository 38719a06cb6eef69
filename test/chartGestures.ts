import { act, fireEvent } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

export const CHART_WIDTH = 300;

/** Lays out the chart that contains `element` at CHART_WIDTH, since Jest has no layout engine. */
export function layOutChart(element) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { width: CHART_WIDTH } } });
  // Gesture Handler attaches the new layout's callbacks in setImmediate.
  act(() => jest.advanceTimersByTime(0));
}

export function tapChart(x: number) {
  act(() => fireGestureHandler(getByGestureTestId('chart-tap'), [{ x }]));
}

export function dragOnChart(startX: number, endX: number) {
  act(() => fireGestureHandler(getByGestureTestId('chart-pan'), [{ x: startX }, { x: endX }]));
}

export function tapDonut(x: number, y: number) {
  act(() => fireGestureHandler(getByGestureTestId('donut-tap'), [{ x, y }]));
}

/** Moves a chart's selection by one, as a screen reader's swipe does. */
export function adjustChart(slider, actionName: 'increment' | 'decrement') {
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });
}
