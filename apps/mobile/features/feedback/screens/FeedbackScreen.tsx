import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/ui/controls/PillButton';
import { useLeaveGuard } from '@/ui/hooks/useLeaveGuard';
import { ScrollScreen } from '@/ui/layout/ScrollScreen';
import { StackHeader } from '@/ui/layout/StackHeader';

import { FeedbackEditor } from '../components/FeedbackEditor';
import { FeedbackThanks } from '../components/FeedbackThanks';
import { VersionPicker } from '../components/VersionPicker';
import { useFeedbackForm } from '../hooks/useFeedbackForm';

export function FeedbackScreen(): ReactElement {
  const { t } = useTranslation('feedback');
  const form = useFeedbackForm();
  const { feedbackId, hasSuggestion, texts, sendFeedback } = form;
  const header = <StackHeader title={t('title')} />;
  useLeaveGuard(feedbackId === null && Object.values(texts).some((text) => text.trim() !== ''));

  if (feedbackId) {
    return (
      <ScrollScreen header={header}>
        <FeedbackThanks feedbackId={feedbackId} />
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen header={header} footer={<PillButton size="large" label={t('send')} onPress={sendFeedback} />}>
      {hasSuggestion ? <VersionPicker form={form} /> : <FeedbackEditor form={form} />}
    </ScrollScreen>
  );
}
