import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

const FRAME_DURATION_MS = 17;

export function pullToRefresh() {
  return act(async () => {
    screen.UNSAFE_getByType(RefreshControl).props.onRefresh();
    // The store batches query updates until the next frame.
    await jest.advanceTimersByTimeAsync(FRAME_DURATION_MS);
  });
}
