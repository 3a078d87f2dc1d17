import { useTranslation } from 'react-i18next';

import { AiError, type AiErrorKind } from './AiError';

export interface AiErrorRemedy {
  label: string;
  route: '/sign-in' | '/settings';
}

/** The screen on which the user can fix the rejection of an `AiClient` call, if there is one. */
export function useAiErrorRemedy(error: unknown): AiErrorRemedy | undefined {
  const { t } = useTranslation(['common', 'sync']);
  const settingsRemedy: AiErrorRemedy = { label: t('openSettings'), route: '/settings' };
  const remedies: Partial<Record<AiErrorKind, AiErrorRemedy>> = {
    unauthorized: { label: t('sync:signIn'), route: '/sign-in' },
    ownKeyRequired: settingsRemedy,
    ownProviderFailed: settingsRemedy,
  };
  return error instanceof AiError ? remedies[error.kind] : undefined;
}
