import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OwnKeySection } from '@/features/ownKey/components/OwnKeySection';
import { ScrollScreen } from '@/ui/layout/ScrollScreen';
import { StackHeader } from '@/ui/layout/StackHeader';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <ScrollScreen header={<StackHeader title={t('title')} />}>
      <OwnKeySection />
    </ScrollScreen>
  );
}
