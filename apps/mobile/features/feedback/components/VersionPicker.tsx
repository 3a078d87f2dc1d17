import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme/metrics';
import { useAnnouncement } from '@/ui/feedback/useAnnouncement';

import type { FeedbackForm } from '../hooks/useFeedbackForm';
import { FeedbackHeading } from './FeedbackHeading';
import { VersionCard } from './VersionCard';

export function VersionPicker({ form }: { form: FeedbackForm }): ReactElement {
  const { t } = useTranslation('feedback');
  const title = t('choice.title');
  useAnnouncement(title);

  return (
    <>
      <FeedbackHeading title={title} hint={t('choice.hint')} />
      <View role="radiogroup" aria-label={title} style={styles.cards}>
        <VersionCard version="original" form={form} />
        <VersionCard version="suggestion" form={form} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.md } });
