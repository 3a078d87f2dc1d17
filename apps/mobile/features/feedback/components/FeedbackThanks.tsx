import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import MessageSquareHeart from 'lucide-react-native/icons/message-square-heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/lib/store/hooks';
import { PillButton } from '@/ui/controls/PillButton';
import { MessageView } from '@/ui/feedback/MessageView';
import { useAnnouncement } from '@/ui/feedback/useAnnouncement';
import { navigateBack } from '@/ui/layout/StackHeader';

import { selectDeliveryStatus } from '../model/delivery';

export function FeedbackThanks({ feedbackId }: { feedbackId: string }): ReactElement {
  const { t } = useTranslation(['feedback', 'common']);
  const status = useAppSelector((state) => selectDeliveryStatus(state, feedbackId));
  const message = t(`thanks.${status}`);
  const isWaiting = status === 'offline' || status === 'delayed';
  useAnnouncement(message);

  // Done is not in the footer, where the second tap of a double tap on Send would hit it.
  return (
    <MessageView icon={isWaiting ? CloudUpload : MessageSquareHeart} title={t('thanks.title')} message={message}>
      <PillButton label={t('common:done')} onPress={navigateBack} />
    </MessageView>
  );
}
