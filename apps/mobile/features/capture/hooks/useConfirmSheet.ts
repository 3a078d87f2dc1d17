import { createContext, useContext } from 'react';

import type { Draft } from '@/lib/store/slices/outbox';

/** After `postponed`, the draft still waits on Home. */
export type ConfirmOutcome = 'saved' | 'discarded' | 'postponed';

export interface ConfirmOptions {
  /** Skips the extraction. */
  isManual?: boolean;
}

interface ConfirmSheetControl {
  openDraftId: string | null;
  /** From closing a sheet without a decision until the next decision or change of connectivity. */
  isAutomaticOpeningPaused: boolean;
  /** Resolves once the sheet is gone, or at once to `postponed` while it shows another draft. */
  openDraft(draft: Draft, options?: ConfirmOptions): Promise<ConfirmOutcome>;
}

export const ConfirmSheetContext = createContext<ConfirmSheetControl | null>(null);

export function useConfirmSheet(): ConfirmSheetControl {
  const control = useContext(ConfirmSheetContext);
  if (!control) throw new Error('useConfirmSheet must be called inside ConfirmSheetProvider');
  return control;
}
