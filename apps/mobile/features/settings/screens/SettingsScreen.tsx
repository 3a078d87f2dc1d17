import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OwnKeySection } from '@/features/ownKey/components/OwnKeySection';
import { SyncBanner } from '@/features/sync/components/SyncBanner';
import { ScrollScreen } from '@/ui/layout/ScrollScreen';
import { StackHeader } from '@/ui/layout/StackHeader';
import { AppText } from '@/ui/text/AppText';

import { AccountSection } from '../components/AccountSection';
import { AppSection } from '../components/AppSection';
import { DataSection } from '../components/DataSection';
import { ReminderSection } from '../components/ReminderSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <ScrollScreen header={<StackHeader title={t('title')} />}>
      <SyncBanner />
      <OwnKeySection />
      <AppSection />
      <ReminderSection />
      <DataSection />
      <AccountSection />
      <AppText variant="caption" tone="mutedForeground" align="center">
        {t('version', { version: Constants.expoConfig?.version ?? '' })}
      </AppText>
    </ScrollScreen>
  );
}
