import { useEffect, useState } from 'react';

import type { AddressBook } from '@/lib/device/addressBook';
import { useDevice } from '@/lib/device/DeviceContext';
import { getRegionCode } from '@/lib/i18n/locale';
import { useAppStore } from '@/lib/store/hooks';
import { selectRecords } from '@/lib/store/selectors';
import type { AppStore } from '@/lib/store/types';
import { useForegroundEffect } from '@/lib/useForegroundEffect';

import { type Candidate, listCandidates } from '../model/candidates';
import { ContactMatcher } from '../model/ContactMatcher';

type AddressBookState =
  | { status: 'loading' | 'denied' | 'failed' }
  | { status: 'loaded'; candidates: Candidate[]; matcher: ContactMatcher; isAccessLimited: boolean };

interface AddressBookControls {
  state: AddressBookState;
  /** Keeps the current list on screen until the new one is ready. */
  reloadEntries(): void;
  retryLoad(): void;
  extendAccess(): void;
}

async function loadState(addressBook: AddressBook, store: AppStore, canPrompt: boolean): Promise<AddressBookState> {
  const access = await (canPrompt ? addressBook.requestAccess() : addressBook.getAccess());
  if (access === 'denied') return { status: 'denied' };
  const [candidates, matcher] = await Promise.all([
    addressBook.listEntries().then(listCandidates),
    ContactMatcher.create(selectRecords(store.getState()).contact.listValues(), getRegionCode()),
  ]);
  return { status: 'loaded', candidates, matcher, isAccessLimited: access === 'limited' };
}

/** Asks for access on mount, and loads again when the user returns from Settings or the contacts app. */
export function useAddressBook(): AddressBookControls {
  const { addressBook } = useDevice();
  const store = useAppStore();
  const [state, setState] = useState<AddressBookState>({ status: 'loading' });
  // Each new object starts a load.
  const [request, setRequest] = useState({ canPrompt: true });

  useEffect(() => {
    let isCurrent = true;
    loadState(addressBook, store, request.canPrompt).then(
      (loadedState) => isCurrent && setState(loadedState),
      () => isCurrent && setState({ status: 'failed' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [addressBook, store, request]);

  function reloadEntries(): void {
    setRequest({ canPrompt: false });
  }

  function retryLoad(): void {
    setState({ status: 'loading' });
    setRequest({ canPrompt: true });
  }

  function extendAccess(): void {
    addressBook.extendLimitedAccess().then(reloadEntries, () => setState({ status: 'failed' }));
  }

  useForegroundEffect(() => {
    if (state.status !== 'loading') reloadEntries();
  });

  return { state, reloadEntries, retryLoad, extendAccess };
}
