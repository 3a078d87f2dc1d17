import { useEffect, useRef, useState } from 'react';

import type { AddressBookEntry } from '@/lib/device/addressBook';
import { useDevice } from '@/lib/device/DeviceContext';
import { getRegionCode } from '@/lib/i18n/locale';
import { useAppStore } from '@/lib/store/hooks';

import { importEntries, type ImportProgress, type ImportResult } from '../model/importEntries';

interface ImportControls {
  /** Null unless an import is running. */
  progress: ImportProgress | null;
  /** Resolves to null when an import is already running. */
  startImport(entries: AddressBookEntry[]): Promise<ImportResult | null>;
  cancelImport(): void;
}

/** An import ends with its screen, so it cannot write into the next account after a sign-out. */
export function useImport(): ImportControls {
  const { addressBook } = useDevice();
  const store = useAppStore();
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startImport(entries: AddressBookEntry[]): Promise<ImportResult | null> {
    if (controllerRef.current) return null;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const result = await store.dispatch(
      importEntries(entries, { addressBook, regionCode: getRegionCode(), signal, store, onProgress: setProgress }),
    );
    // A completed import keeps its progress on screen during the exit transition.
    if (result.status !== 'completed') {
      controllerRef.current = null;
      setProgress(null);
    }
    return result;
  }

  return { progress, startImport, cancelImport: () => controllerRef.current?.abort() };
}
