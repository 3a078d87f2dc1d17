import { useMemo } from 'react';

import { useAppStore, useServices } from '@/lib/store/hooks';

import { createAiClient } from './aiClient';
import type { AiClient } from './types';

export function useAiClient(): AiClient {
  const store = useAppStore();
  const { api, adapters } = useServices();

  return useMemo(
    () =>
      createAiClient({
        api,
        secureStorage: adapters.secureStorage,
        isOwnKeyRequired: () => store.getState().session.account?.requiresOwnKey ?? false,
      }),
    [api, adapters, store],
  );
}
