import { createContext, useContext } from 'react';

import type { DeviceAdapters } from './adapters';

export const DeviceContext = createContext<DeviceAdapters | null>(null);

export function useDevice(): DeviceAdapters {
  const adapters = useContext(DeviceContext);
  if (!adapters) throw new Error('useDevice must be called inside DeviceContext');
  return adapters;
}
