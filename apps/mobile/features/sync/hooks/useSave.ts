import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '@/lib/store/hooks';
import type { AppThunk } from '@/lib/store/types';
import { OutboxFullError } from '@/lib/store/writeOutbox';
import { useToast } from '@/ui/feedback/ToastProvider';

/** Runs a thunk that stores something and resolves to whether it did. A failure is shown to the user. */
export function useSave(): (thunk: AppThunk<Promise<unknown>>) => Promise<boolean> {
  const { t } = useTranslation(['sync', 'common']);
  const dispatch = useAppDispatch();
  const showToast = useToast();

  return useCallback(
    async (thunk) => {
      try {
        await dispatch(thunk);
        return true;
      } catch (error) {
        const message = error instanceof OutboxFullError ? t('outboxFull') : t('common:saveFailed');
        showToast({ variant: 'error', message });
        return false;
      }
    },
    [dispatch, showToast, t],
  );
}
