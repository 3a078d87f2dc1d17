import { type Href, router } from 'expo-router';
import { useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useSave } from '@/features/sync/hooks/useSave';
import { AiError } from '@/lib/ai/AiError';
import { useDevice } from '@/lib/device/DeviceContext';
import { getRegionCode } from '@/lib/i18n/locale';
import { LIMITS } from '@/lib/limits';
import { saveChange } from '@/lib/store/changes';
import { removeDraft, saveDraft } from '@/lib/store/drafts';
import { useAppStore } from '@/lib/store/hooks';
import { selectRecords } from '@/lib/store/selectors';
import type { Draft } from '@/lib/store/slices/outbox';
import { playSuccessHaptic } from '@/ui/feedback/haptics';
import { useConfirm, useConfirmDiscard } from '@/ui/overlays/useConfirm';

import type { CaptureValues } from '../model/captureForm';
import { buildCaptureOperations } from '../model/captureOperations';
import { findBlockingField } from '../model/contactEdits';
import { matchPerson } from '../model/personMatch';
import type { ConfirmOutcome } from './useConfirmSheet';
import { useOutcomeToasts } from './useOutcomeToasts';
import type { ExtractionState } from './useExtraction';

type SheetResult =
  | { outcome: 'saved'; contactId: string; name: string }
  | { outcome: 'discarded' }
  | { outcome: 'postponed'; nextRoute?: Href };

export interface ConfirmRequest {
  draft: Draft;
  onClosed(outcome: ConfirmOutcome): void;
}

interface ConfirmActions {
  isOpen: boolean;
  saveCapture(): void;
  discardCapture(): void;
  postponeCapture(): void;
  /** Navigates once the sheet has closed. */
  postponeAndOpen(route: Href): void;
  handleClosed(): void;
}

/** The three ways out of the Confirm sheet. */
export function useConfirmActions(
  { draft, onClosed }: ConfirmRequest,
  form: UseFormReturn<CaptureValues>,
  extraction: ExtractionState,
): ConfirmActions {
  const { t } = useTranslation(['capture', 'common']);
  const { generateId } = useDevice();
  const store = useAppStore();
  const save = useSave();
  const confirm = useConfirm();
  const confirmDiscard = useConfirmDiscard();
  const { showSavedToast, showDiscardedToast, showPostponedToast } = useOutcomeToasts();
  const [result, setResult] = useState<SheetResult | null>(null);
  const isBusyRef = useRef(false);
  const { isDirty } = form.formState;

  /** Runs one action at a time, and none after an action has returned a result. */
  async function runAction(action: () => Promise<SheetResult | undefined>): Promise<void> {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    const actionResult = await action();
    isBusyRef.current = actionResult !== undefined;
    if (!actionResult) return;
    Keyboard.dismiss();
    setResult(actionResult);
  }

  async function saveValues(values: CaptureValues): Promise<SheetResult | undefined> {
    const records = selectRecords(store.getState());
    const regionCode = getRegionCode();
    const match = matchPerson(records.contact, values, regionCode);
    if (match.isAmbiguous) return undefined;
    const field = findBlockingField(match, values);
    if (field) {
      const message = t(`blocked.${field}`, { limit: LIMITS.contactListLength });
      form.setError(field, { message }, { shouldFocus: true });
      return undefined;
    }
    const { contactId, name, operations } = buildCaptureOperations({
      draft,
      values,
      topics: extraction.status === 'complete' ? extraction.output.topics : undefined,
      contact: match.contact,
      records,
      regionCode,
      generateId,
    });
    const { extraOperations = [] } = draft;
    if (!(await save(saveChange([...operations, ...extraOperations], { draftId: draft.id })))) return undefined;
    playSuccessHaptic();
    return { outcome: 'saved', contactId, name };
  }

  async function discardValues(): Promise<SheetResult | undefined> {
    if (isDirty && !(await confirmDiscard())) return undefined;
    return (await save(removeDraft(draft.id))) ? { outcome: 'discarded' } : undefined;
  }

  async function postponeDraft(nextRoute?: Href): Promise<SheetResult | undefined> {
    const question = {
      title: t('common:unsavedChanges.title'),
      message: t('closeQuestion.message'),
      confirmLabel: t('closeQuestion.confirm'),
      cancelLabel: t('common:unsavedChanges.keepEditing'),
    };
    if (isDirty && !(await confirm(question))) return undefined;
    const awaitsConnection =
      extraction.status === 'failed' && extraction.error instanceof AiError && extraction.error.kind === 'offline';
    if (!awaitsConnection && !draft.isPostponed) await save(saveDraft({ ...draft, isPostponed: true }));
    return { outcome: 'postponed', nextRoute };
  }

  function handleClosed(): void {
    if (!result) return;
    if (result.outcome === 'saved') showSavedToast(result.contactId, result.name);
    if (result.outcome === 'discarded') showDiscardedToast(draft);
    if (result.outcome === 'postponed') {
      showPostponedToast();
      if (result.nextRoute) router.push(result.nextRoute);
    }
    onClosed(result.outcome);
  }

  return {
    isOpen: result === null,
    saveCapture: () => void form.handleSubmit((values) => runAction(() => saveValues(values)))(),
    discardCapture: () => void runAction(discardValues),
    postponeCapture: () => void runAction(postponeDraft),
    postponeAndOpen: (route) => void runAction(() => postponeDraft(route)),
    handleClosed,
  };
}
