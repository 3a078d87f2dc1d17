import { useEffect, useState } from 'react';

import { useDevice } from '@/lib/device/DeviceContext';
import { openStore } from '@/lib/store/openStore';
import type { AppStore } from '@/lib/store/types';

interface OpenedStore {
  /** Undefined while the local data loads, and after a failure. */
  store?: AppStore;
  hasFailed: boolean;
  retryOpening(): void;
}

export function useOpenedStore(): OpenedStore {
  const adapters = useDevice();
  const [store, setStore] = useState<AppStore>();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) openStore(adapters).then(setStore, () => setHasFailed(true));
  }, [adapters, hasFailed]);

  return { store, hasFailed, retryOpening: () => setHasFailed(false) };
}
