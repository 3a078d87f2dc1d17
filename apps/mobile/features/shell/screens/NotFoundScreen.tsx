import { useRouter } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectEntryPath } from '@/features/auth/model/entryPath';
import { useAppSelector } from '@/lib/store/hooks';
import { PillButton } from '@/ui/controls/PillButton';
import { MessageView } from '@/ui/feedback/MessageView';
import { ScrollScreen } from '@/ui/layout/ScrollScreen';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation('shell');
  const router = useRouter();
  const entryPath = useAppSelector(selectEntryPath);

  return (
    <ScrollScreen>
      <MessageView icon={Compass} title={t('notFound.title')} message={t('notFound.message')}>
        <PillButton label={t('notFound.action')} onPress={() => router.dismissTo(entryPath)} />
      </MessageView>
    </ScrollScreen>
  );
}
