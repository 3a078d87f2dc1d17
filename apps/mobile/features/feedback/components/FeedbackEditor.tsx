import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SentenceInput } from '@/features/dictation/components/SentenceInput';
import { spacing } from '@/lib/theme/metrics';
import { PillButton } from '@/ui/controls/PillButton';
import { Banner } from '@/ui/feedback/Banner';
import { Card } from '@/ui/layout/Card';
import { AppText } from '@/ui/text/AppText';

import type { FeedbackForm } from '../hooks/useFeedbackForm';
import { FeedbackHeading } from './FeedbackHeading';

export function FeedbackEditor({ form }: { form: FeedbackForm }): ReactElement {
  const { t } = useTranslation('feedback');
  const { texts, isImproving, textError, improveError, changeText, improveText } = form;

  return (
    <>
      <FeedbackHeading title={t('question')} hint={t('hint')} />
      <Card isRaised style={styles.card}>
        <SentenceInput
          label={t('label')}
          placeholder={t('placeholder')}
          minLineCount={4}
          value={texts.original}
          onChangeText={(text) => changeText('original', text)}
          error={textError}
          leadingAction={
            <PillButton
              variant="tinted"
              icon={Sparkles}
              label={t(isImproving ? 'improving' : 'improve')}
              isLoading={isImproving}
              onPress={improveText}
            />
          }
        />
      </Card>
      {improveError ? (
        // Some reasons are whole sentences with their own full stop.
        <Banner variant="warning" message={t('improveFailed', { reason: improveError.replace(/\.$/, '') })} />
      ) : (
        <AppText variant="caption" tone="mutedForeground" style={styles.hint}>
          {t('improveHint')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { padding: 0 }, hint: { paddingHorizontal: spacing.xs } });
