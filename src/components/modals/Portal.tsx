import { useId, useLayoutEffect, type ReactElement } from 'react';

import { useOverlayRegistry } from '../../contexts/OverlayContext';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';

/**
 * Renders `children` in the `OverlayHost` while the calling screen is in front. They read the host's
 * contexts and receive props one commit late, so a text input must keep its state inside them.
 */
export function Portal({ children }: { children: ReactElement }): null {
  const id = useId();
  const { isCovered, setOverlay, removeOverlay } = useOverlayRegistry();
  const isVisible = useIsScreenFocused() && !isCovered;

  useLayoutEffect(() => {
    if (isVisible) setOverlay(id, children);
  }, [id, isVisible, children, setOverlay]);

  // A separate effect, so that an update keeps the overlay's position in the stack.
  useLayoutEffect(() => (isVisible ? () => removeOverlay(id) : undefined), [id, isVisible, removeOverlay]);

  return null;
}
