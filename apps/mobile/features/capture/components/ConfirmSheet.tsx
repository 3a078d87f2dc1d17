import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ExtractCaptureOutput } from '@/lib/ai/types';
import { useAppStore } from '@/lib/store/hooks';
import { selectContact } from '@/lib/store/selectors';
import { PillButton } from '@/ui/controls/PillButton';
import { ButtonRow } from '@/ui/layout/ButtonRow';
import { BottomSheet } from '@/ui/overlays/BottomSheet';
import { AppText } from '@/ui/text/AppText';

import { type ConfirmRequest, useConfirmActions } from '../hooks/useConfirmActions';
import { useExtraction } from '../hooks/useExtraction';
import { usePersonMatch } from '../hooks/usePersonMatch';
import { buildCaptureValues, captureSchema, type CaptureValues, EMPTY_EXTRACTION } from '../model/captureForm';
import { CapturedSentence } from './CapturedSentence';
import { CaptureFields } from './CaptureFields';
import { ExtractionStatus } from './ExtractionStatus';

export interface ConfirmSheetProps extends ConfirmRequest {
  isManual: boolean;
}

export function ConfirmSheet({ isManual, ...request }: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const store = useAppStore();
  const { draft } = request;

  function buildValues(output: ExtractCaptureOutput): CaptureValues {
    return buildCaptureValues(output, draft.contactId ? selectContact(store.getState(), draft.contactId) : undefined);
  }

  const form = useForm<CaptureValues>({
    defaultValues: buildValues(EMPTY_EXTRACTION),
    resolver: yupResolver(captureSchema),
  });
  const { extraction, retryExtraction, skipExtraction } = useExtraction(draft, isManual, (output) =>
    form.reset(buildValues(output)),
  );
  const actions = useConfirmActions(request, form, extraction);
  const match = usePersonMatch(form.control, form.formState.isSubmitting || !actions.isOpen);
  const hasFields = extraction.status === 'complete' || extraction.status === 'skipped';

  const footer = hasFields ? (
    <ButtonRow>
      <PillButton variant="secondary" size="large" label={t('common:discard')} onPress={actions.discardCapture} />
      <PillButton
        isWide
        size="large"
        label={t('common:save')}
        isDisabled={match.isAmbiguous}
        onPress={actions.saveCapture}
      />
    </ButtonRow>
  ) : (
    <ButtonRow>
      <PillButton variant="secondary" size="large" label={t('later')} onPress={actions.postponeCapture} />
      <PillButton isWide variant="tinted" size="large" label={t('fillInManually')} onPress={skipExtraction} />
    </ButtonRow>
  );

  return (
    <BottomSheet
      isOpen={actions.isOpen}
      title={t('title')}
      footer={footer}
      onRequestClose={actions.postponeCapture}
      onClosed={actions.handleClosed}
    >
      <FormProvider {...form}>
        <CapturedSentence text={draft.text} />
        {hasFields ? (
          <CaptureFields match={match} />
        ) : (
          <ExtractionStatus extraction={extraction} onRetry={retryExtraction} onOpenRemedy={actions.postponeAndOpen} />
        )}
      </FormProvider>
      {extraction.status === 'complete' && extraction.route === 'builtIn' && (
        <AppText variant="caption" tone="mutedForeground" align="center">
          {t('withoutAi')}
        </AppText>
      )}
    </BottomSheet>
  );
}
