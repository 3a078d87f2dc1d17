import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSave } from '@/features/sync/hooks/useSave';
import { type AiSettings, loadAiSettings, removeAiSettings, saveAiSettings } from '@/lib/ai/aiSettings';
import { hasErrorCode } from '@/lib/api/ApiError';
import { useAppDispatch, useAppSelector, useServices } from '@/lib/store/hooks';
import { saveAccount } from '@/lib/store/session';
import { useToast } from '@/ui/feedback/ToastProvider';
import { useConfirm } from '@/ui/overlays/useConfirm';

/** What this phone's secure storage holds. */
export type StoredKey = AiSettings | 'missing' | 'unreadable';

interface OwnKey {
  /** Null while it loads. */
  storedKey: StoredKey | null;
  /** True exactly when the AI client sends nothing to the default provider. */
  isEnabled: boolean;
  isSwitching: boolean;
  setEnabled(isEnabled: boolean): Promise<void>;
  saveKey(settings: AiSettings): Promise<boolean>;
}

export function useOwnKey(): OwnKey {
  const { t } = useTranslation(['ownKey', 'common']);
  const { api, adapters } = useServices();
  const dispatch = useAppDispatch();
  const save = useSave();
  const confirm = useConfirm();
  const showToast = useToast();
  const isRequired = useAppSelector((state) => state.session.account?.requiresOwnKey ?? false);
  const [storedKey, setStoredKey] = useState<StoredKey | null>(null);
  const [isSwitching, setIsSwitching] = useState(false);
  const isSwitchingRef = useRef(false);
  const hasStoredKey = storedKey !== null && storedKey !== 'missing';

  useEffect(() => {
    loadAiSettings(adapters.secureStorage).then(
      (settings) => setStoredKey(settings ?? 'missing'),
      () => setStoredKey('unreadable'),
    );
  }, [adapters]);

  async function applySwitch(isEnabled: boolean): Promise<void> {
    if (!isEnabled && hasStoredKey) {
      const isConfirmed = await confirm({
        title: t('disable.title'),
        message: t('disable.message'),
        confirmLabel: t('disable.confirm'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    setIsSwitching(true);
    await dispatch(saveAccount(await api.updateAccount({ requiresOwnKey: isEnabled })));
    if (isEnabled) return;
    await removeAiSettings(adapters.secureStorage);
    setStoredKey('missing');
  }

  function describeSwitchError(error: unknown): string {
    if (hasErrorCode(error, 'network', 'timeout')) return t('needsConnection');
    return hasErrorCode(error, 'unauthorized') ? t('common:aiError.unauthorized') : t('common:saveFailed');
  }

  async function setEnabled(isEnabled: boolean): Promise<void> {
    if (isSwitchingRef.current) return;
    isSwitchingRef.current = true;
    await applySwitch(isEnabled).catch((error) => showToast({ variant: 'error', message: describeSwitchError(error) }));
    isSwitchingRef.current = false;
    setIsSwitching(false);
  }

  async function saveKey(settings: AiSettings): Promise<boolean> {
    const isSaved = await save(() => saveAiSettings(adapters.secureStorage, settings));
    if (isSaved) setStoredKey(settings);
    return isSaved;
  }

  return { storedKey, isEnabled: isRequired || hasStoredKey, isSwitching, setEnabled, saveKey };
}
