import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OverlayContext } from '../../contexts/OverlayContext';

interface OverlayHostProps {
  /** Withdraws every overlay and native dialog, for as long as PIN entry covers the host. */
  isCovered?: boolean;
  children: ReactNode;
}

/**
 * Draws its descendants' sheets and dialogs above them. They stay in the view tree because a native
 * modal would remain readable above PIN entry and in the iOS app switcher.
 */
export function OverlayHost({ isCovered = false, children }: OverlayHostProps): ReactElement {
  const [overlays, setOverlays] = useState<ReadonlyMap<string, ReactElement>>(new Map());

  const setOverlay = useCallback((id: string, content: ReactElement) => {
    setOverlays((current) => new Map(current).set(id, content));
  }, []);
  const removeOverlay = useCallback((id: string) => {
    setOverlays((current) => new Map([...current].filter(([overlayId]) => overlayId !== id)));
  }, []);
  const registry = useMemo(
    () => ({ isCovered, setOverlay, removeOverlay }),
    [isCovered, setOverlay, removeOverlay],
  );

  return (
    <OverlayContext value={registry}>
      <View style={styles.content} collapsable={false} aria-hidden={overlays.size > 0}>
        {children}
      </View>
      {[...overlays].map(([id, content], index) => (
        <View
          key={id}
          style={StyleSheet.absoluteFill}
          collapsable={false}
          aria-hidden={index < overlays.size - 1}
        >
          {content}
        </View>
      ))}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
