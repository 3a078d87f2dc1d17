import BookUser from 'lucide-react-native/icons/book-user';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SyncBanner } from '@/features/sync/components/SyncBanner';
import { sizes, spacing } from '@/lib/theme/metrics';
import { PillButton } from '@/ui/controls/PillButton';
import { MessageView } from '@/ui/feedback/MessageView';
import { ProgressBar } from '@/ui/feedback/ProgressBar';
import { useAnnouncement } from '@/ui/feedback/useAnnouncement';
import { ScrollScreen } from '@/ui/layout/ScrollScreen';
import { StackHeader } from '@/ui/layout/StackHeader';

import type { ImportProgress } from '../model/importEntries';

/** The part of the bar that the `reading` stage fills. */
const READING_FRACTION = 0.2;

function getOverallFraction({ stage, completedCount, totalCount }: ImportProgress): number {
  const stageFraction = completedCount / totalCount;
  if (stage === 'reading') return stageFraction * READING_FRACTION;
  return READING_FRACTION + stageFraction * (1 - READING_FRACTION);
}

export function ImportProgressView({
  progress,
  onCancel,
}: {
  progress: ImportProgress;
  onCancel(): void;
}): ReactElement {
  const { t } = useTranslation('import');
  const { stage, completedCount, totalCount } = progress;
  const isWaiting = stage === 'waiting';
  const title = t(isWaiting ? 'progress.waitingTitle' : 'progress.title');
  useAnnouncement(title);

  // Stop is not in the footer, where the second tap of a double tap on Import would hit it.
  return (
    <ScrollScreen header={<StackHeader title={t('title')} onBack={onCancel} />}>
      {isWaiting && <SyncBanner />}
      <View style={styles.content}>
        <View>
          <MessageView
            icon={isWaiting ? CloudOff : BookUser}
            title={title}
            message={t(`progress.${stage}`, { completedCount, totalCount })}
          />
          <ProgressBar label={title} fraction={getOverallFraction(progress)} />
        </View>
        <PillButton variant="secondary" label={t('progress.stop')} onPress={onCancel} />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xxl,
    paddingHorizontal: spacing.lg,
    paddingBottom: sizes.control.large,
  },
});
