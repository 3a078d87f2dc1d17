import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequest, useRequestWithToast } from '@/features/sync/hooks/useRequest';
import { hasErrorCode } from '@/lib/api/ApiError';
import { useLocale } from '@/lib/i18n/locale';
import { useServices } from '@/lib/store/hooks';
import { useToast } from '@/ui/feedback/ToastProvider';

import { CODE_LENGTH } from '../model/credentials';
import { useStartSession } from './useStartSession';

interface CodeEntry {
  code: string;
  error: unknown;
  isChecking: boolean;
  isResending: boolean;
  /** Submits the code once it is complete. */
  changeCode(code: string): void;
  retryCode(): void;
  resendMail(): void;
}

export function useCodeEntry(email: string): CodeEntry {
  const { t } = useTranslation('auth');
  const locale = useLocale();
  const { api } = useServices();
  const showToast = useToast();
  const startSession = useStartSession();
  const [code, setCode] = useState('');
  const resending = useRequestWithToast();
  const redemption = useRequest((error) => {
    if (hasErrorCode(error, 'invalid_code')) setCode('');
  });

  function redeemCode(completeCode: string): void {
    void redemption.runRequest(async () => startSession(await api.redeemMagicLink({ email, code: completeCode })));
  }

  function changeCode(nextCode: string): void {
    // A key that adds no digit must not use up one of the five attempts.
    if (nextCode === code || redemption.isPending) return;
    setCode(nextCode);
    redemption.clearError();
    if (nextCode.length === CODE_LENGTH) redeemCode(nextCode);
  }

  function resendMail(): void {
    void resending.runRequest(async () => {
      await api.requestMagicLink({ email, locale });
      setCode('');
      redemption.clearError();
      showToast({ message: t('checkMail.resent') });
    });
  }

  return {
    code,
    error: redemption.error,
    isChecking: redemption.isPending,
    isResending: resending.isPending,
    changeCode,
    retryCode: () => redeemCode(code),
    resendMail,
  };
}
