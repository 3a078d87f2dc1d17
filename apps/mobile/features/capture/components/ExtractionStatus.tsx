import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAiErrorMessage } from '@/lib/ai/useAiErrorMessage';
import { type AiErrorRemedy, useAiErrorRemedy } from '@/lib/ai/useAiErrorRemedy';
import { PillButton } from '@/ui/controls/PillButton';
import { MessageView } from '@/ui/feedback/MessageView';
import { Spinner } from '@/ui/feedback/Spinner';

import type { ExtractionState } from '../hooks/useExtraction';

/** About the height of the fields that replace the status, so that the sheet barely moves. */
const MIN_HEIGHT = 280;

interface ExtractionStatusProps {
  extraction: ExtractionState;
  onRetry(): void;
  onOpenRemedy(route: AiErrorRemedy['route']): void;
}

export function ExtractionStatus({ extraction, onRetry, onOpenRemedy }: ExtractionStatusProps): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const getErrorMessage = useAiErrorMessage();
  const remedy = useAiErrorRemedy(extraction.status === 'failed' && extraction.error);

  return (
    <View style={styles.container}>
      {extraction.status === 'failed' ? (
        <MessageView isError icon={CloudAlert} title={getErrorMessage(extraction.error)} message={t('textKept')}>
          <PillButton label={t('common:retry')} onPress={onRetry} />
          {remedy && <PillButton variant="secondary" label={remedy.label} onPress={() => onOpenRemedy(remedy.route)} />}
        </MessageView>
      ) : (
        <Spinner isCentered label={t('extracting')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { minHeight: MIN_HEIGHT } });
