import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSave } from '@/features/sync/hooks/useSave';
import { useDevice } from '@/lib/device/DeviceContext';
import { saveChange } from '@/lib/store/changes';
import { playSuccessHaptic } from '@/ui/feedback/haptics';
import { useToast } from '@/ui/feedback/ToastProvider';
import { useConfirm, useConfirmDiscard } from '@/ui/overlays/useConfirm';

import type { Intro } from '../model/intros';
import { buildDecision } from '../model/suggestions';
import { type IntroDraft, useIntroDraft } from './useIntroDraft';

interface IntroComposerState {
  draft: IntroDraft;
  isOpen: boolean;
  isSharing: boolean;
  copyDraft(): Promise<void>;
  shareDraft(): Promise<void>;
  requestClose(): Promise<void>;
}

export function useIntroComposer(intro: Intro): IntroComposerState {
  const { t } = useTranslation(['intros', 'common']);
  const { shareSheet } = useDevice();
  const save = useSave();
  const showToast = useToast();
  const confirm = useConfirm();
  const confirmDiscard = useConfirmDiscard();
  const draft = useIntroDraft(intro);
  const [isOpen, setIsOpen] = useState(true);
  const [isSharing, setIsSharing] = useState(false);
  // A second tap can arrive before the render that disables the button.
  const pendingShareRef = useRef<Promise<void> | null>(null);

  function confirmSent(): Promise<boolean> {
    return confirm({
      title: t('sentQuestion.title'),
      message: t('sentQuestion.message'),
      confirmLabel: t('sentQuestion.yes'),
      cancelLabel: t('sentQuestion.no'),
    });
  }

  async function markIntroduced(): Promise<void> {
    if (!(await save(saveChange([buildDecision(intro.suggestion.id, 'introduced')])))) return;
    playSuccessHaptic();
    setIsOpen(false);
    showToast({ message: t('introduced') });
  }

  async function presentShareSheet(): Promise<void> {
    const result = await shareSheet.shareText(draft.text.trim());
    if (result === 'cancelled') return;
    if (draft.mode !== 'both') draft.markTextUsed();
    else if (result === 'shared' || (await confirmSent())) await markIntroduced();
  }

  async function shareDraft(): Promise<void> {
    if (pendingShareRef.current) return;
    setIsSharing(true);
    pendingShareRef.current = presentShareSheet().catch(() =>
      showToast({ variant: 'error', message: t('composer.shareFailed') }),
    );
    await pendingShareRef.current;
    pendingShareRef.current = null;
    setIsSharing(false);
  }

  async function copyDraft(): Promise<void> {
    await shareSheet.copyText(draft.text.trim());
    draft.markTextUsed();
    showToast({ message: t('common:copied') });
  }

  async function requestClose(): Promise<void> {
    // On iOS, closing the composer would also dismiss the share sheet that it presents.
    await pendingShareRef.current;
    if (!draft.hasUnusedEdits || (await confirmDiscard())) setIsOpen(false);
  }

  return { draft, isOpen, isSharing, copyDraft, shareDraft, requestClose };
}
