import { useEffect } from 'react';

import { useAppStore } from '@/lib/store/hooks';

import { startIntroMatching } from '../model/startIntroMatching';

export function useIntroMatching(): void {
  const store = useAppStore();
  useEffect(() => startIntroMatching(store), [store]);
}
