import { useEffect } from 'react';

import { resolveLocale } from '@/lib/i18n/locale';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { selectCanSync } from '@/lib/sync/runSync';

import { updateAccountLocale } from '../model/accountData';

/** Stores this phone's language in the account whenever the two differ and the server can be reached. */
export function useAccountLocaleSync(): void {
  const dispatch = useAppDispatch();
  const locale = resolveLocale(useAppSelector((state) => state.settings.language));
  const isOutdated = useAppSelector((state) => selectCanSync(state) && state.session.account?.locale !== locale);

  useEffect(() => {
    // A failed request is repeated on the next reconnect or start.
    if (isOutdated) dispatch(updateAccountLocale(locale)).catch(() => undefined);
  }, [dispatch, isOutdated, locale]);
}
