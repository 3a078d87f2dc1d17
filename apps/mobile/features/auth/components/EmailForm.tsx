import { yupResolver } from '@hookform/resolvers/yup';
import { useRouter } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RequestErrorBanner } from '@/features/sync/components/RequestErrorBanner';
import { useRequest } from '@/features/sync/hooks/useRequest';
import { hasErrorCode } from '@/lib/api/ApiError';
import { useLocale } from '@/lib/i18n/locale';
import { useServices } from '@/lib/store/hooks';
import { PillButton } from '@/ui/controls/PillButton';
import { Banner } from '@/ui/feedback/Banner';
import { FormInput } from '@/ui/inputs/formInputs';

import { signInSchema } from '../model/credentials';

export function EmailForm({ initialEmail }: { initialEmail: string }): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const router = useRouter();
  const locale = useLocale();
  const { api } = useServices();
  const { control, handleSubmit, setError } = useForm({
    resolver: yupResolver(signInSchema),
    defaultValues: { email: initialEmail },
  });
  const { isPending, error, runRequest } = useRequest();

  function openCodeEntry({ email }: { email: string }): void {
    router.push({ pathname: '/check-mail', params: { email } });
  }

  async function sendMail({ email }: { email: string }): Promise<void> {
    try {
      await api.requestMagicLink({ email, locale });
      openCodeEntry({ email });
    } catch (requestError) {
      if (!hasErrorCode(requestError, 'invalid_request')) throw requestError;
      setError('email', { message: t('common:invalid.email') });
    }
  }

  const submitForm = handleSubmit((values) => runRequest(() => sendMail(values)));

  return (
    <>
      {hasErrorCode(error, 'rate_limited') ? (
        <Banner
          variant="warning"
          icon={Clock}
          message={t('signIn.rateLimited')}
          action={{ label: t('signIn.enterCode'), onPress: handleSubmit(openCodeEntry) }}
        />
      ) : (
        <RequestErrorBanner error={error} onRetry={submitForm} />
      )}
      <FormInput
        control={control}
        name="email"
        label={t('signIn.email')}
        placeholder={t('signIn.emailPlaceholder')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
      <PillButton size="large" label={t('signIn.sendLink')} isLoading={isPending} onPress={submitForm} />
    </>
  );
}
