import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CaptureBox } from '@/features/capture/components/CaptureBox';
import { DraftList } from '@/features/capture/components/DraftList';
import { FeedbackInvitation } from '@/features/feedback/components/FeedbackInvitation';
import { HomeIntros } from '@/features/intros/components/HomeIntros';
import { SyncBanner } from '@/features/sync/components/SyncBanner';
import { TaskBell } from '@/features/tasks/components/TaskBell';
import { useAppDispatch } from '@/lib/store/hooks';
import { runSync } from '@/lib/sync/runSync';
import { ScrollScreen } from '@/ui/layout/ScrollScreen';
import { TabHeader } from '@/ui/layout/TabHeader';

import { RecentNotes } from '../components/RecentNotes';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation('home');
  const dispatch = useAppDispatch();

  return (
    <ScrollScreen
      header={<TabHeader title={t('title')} actions={<TaskBell />} />}
      onRefresh={() => dispatch(runSync())}
    >
      <SyncBanner />
      <CaptureBox />
      <DraftList />
      <HomeIntros />
      <RecentNotes />
      <View style={styles.invitation}>
        <FeedbackInvitation />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ invitation: { marginTop: 'auto' } });
