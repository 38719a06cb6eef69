import { createContext, useContext } from 'react';

import type { DeviceAdapters } from '../types/device';

export const DeviceContext = createContext<DeviceAdapters | null>(null);

export function useDevice(): DeviceAdapters {
  const adapters = useContext(DeviceContext);
  if (!adapters) throw new Error('useDevice was called outside a DeviceContext');
  return adapters;
}
