import { createContext, useContext, type ReactElement } from 'react';

interface OverlayRegistry {
  isCovered: boolean;
  setOverlay: (id: string, content: ReactElement) => void;
  removeOverlay: (id: string) => void;
}

export const OverlayContext = createContext<OverlayRegistry | null>(null);

export function useOverlayRegistry(): OverlayRegistry {
  const registry = useContext(OverlayContext);
  if (!registry) throw new Error('useOverlayRegistry was called outside an OverlayHost');
  return registry;
}
