import BookUser from 'lucide-react-native/icons/book-user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme/metrics';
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
  const title = t('progress.title');
  useAnnouncement(title);
  return (
    <ScrollScreen
      header={<StackHeader title={t('title')} onBack={onCancel} />}
      footer={<PillButton variant="secondary" size="large" label={t('progress.stop')} onPress={onCancel} />}
      contentStyle={styles.content}
    >
      <View>
        <MessageView
          icon={BookUser}
          title={title}
          message={stage === 'reading' ? t('progress.reading') : t('progress.saving', { completedCount, totalCount })}
        />
        <ProgressBar label={title} fraction={getOverallFraction(progress)} />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center', paddingHorizontal: spacing.xxxl } });
