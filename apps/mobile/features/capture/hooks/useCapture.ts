import { useTranslation } from 'react-i18next';

import { useSave } from '@/features/sync/hooks/useSave';
import type { Operation } from '@/lib/api/types';
import { LIMITS } from '@/lib/limits';
import { createDraft } from '@/lib/store/drafts';
import { useAppStore } from '@/lib/store/hooks';
import { selectIsOnline } from '@/lib/store/selectors';
import type { Draft } from '@/lib/store/slices/outbox';
import { cleanText } from '@/lib/validation';
import { useToast } from '@/ui/feedback/ToastProvider';

import { type ConfirmOutcome, useConfirmSheet } from './useConfirmSheet';

interface CaptureOptions {
  /** The contact that the text is about. */
  contactId?: string;
  /** Saved in the same change. They stay with a postponed draft, and are dropped with a discarded one. */
  extraOperations?: Operation[];
  /** The text is stored, so the caller can clear its field. */
  onDraftStored?(): void;
}

interface Capture {
  /**
   * Stores `text` as a draft, opens the Confirm sheet and resolves once the sheet is gone. After `failed` nothing is
   * stored and the caller must keep the text. The sheet waits while another overlay is open.
   */
  confirmSentence(text: string, options?: CaptureOptions): Promise<ConfirmOutcome | 'failed'>;
}

export function useCapture(): Capture {
  const { t } = useTranslation(['capture', 'common']);
  const store = useAppStore();
  const save = useSave();
  const showToast = useToast();
  const { openDraft } = useConfirmSheet();

  async function storeDraft(text: string, { contactId, extraOperations }: CaptureOptions): Promise<Draft | undefined> {
    if (text === '' || text.length > LIMITS.textLength) {
      const message = text ? t('common:tooLong', { limit: LIMITS.textLength }) : t('common:invalid.required');
      showToast({ variant: 'error', message });
      return undefined;
    }
    let draft: Draft | undefined;
    await save(async (dispatch) => {
      draft = await dispatch(createDraft(text, { contactId, extraOperations }));
    });
    return draft;
  }

  return {
    async confirmSentence(text, options = {}) {
      const draft = await storeDraft(cleanText(text), options);
      if (!draft) return 'failed';
      options.onDraftStored?.();

      if (selectIsOnline(store.getState())) return openDraft(draft);
      showToast({ variant: 'info', message: t('queued'), isScreenOnly: true });
      return 'postponed';
    },
  };
}
