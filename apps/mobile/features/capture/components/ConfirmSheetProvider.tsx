import { type ReactElement, type ReactNode, useCallback, useEffect, useMemo, useRef, useState } from 'react';

import { useAppStore } from '@/lib/store/hooks';
import { selectIsOnline } from '@/lib/store/selectors';
import type { Draft } from '@/lib/store/slices/outbox';
import { watchState } from '@/lib/store/watchState';

import { type ConfirmOptions, type ConfirmOutcome, ConfirmSheetContext } from '../hooks/useConfirmSheet';
import type { ConfirmSheetProps } from './ConfirmSheet';
import { QueuedConfirmSheet } from './QueuedConfirmSheet';

export function ConfirmSheetProvider({ children }: { children: ReactNode }): ReactElement {
  const store = useAppStore();
  const [sheetProps, setSheetProps] = useState<ConfirmSheetProps | null>(null);
  const [isAutomaticOpeningPaused, setIsAutomaticOpeningPaused] = useState(false);
  // Two calls within one render must still open only one sheet.
  const isOpenRef = useRef(false);

  useEffect(() => watchState(store, selectIsOnline, () => setIsAutomaticOpeningPaused(false)), [store]);

  const openDraft = useCallback(
    (draft: Draft, { isManual = false }: ConfirmOptions = {}): Promise<ConfirmOutcome> => {
      if (isOpenRef.current) return Promise.resolve('postponed');
      isOpenRef.current = true;

      return new Promise((resolve) => {
        function handleClosed(outcome: ConfirmOutcome): void {
          isOpenRef.current = false;
          setSheetProps(null);
          setIsAutomaticOpeningPaused(outcome === 'postponed');
          resolve(outcome);
        }
        const isOffline = !selectIsOnline(store.getState());
        setSheetProps({ draft, isManual: isManual || isOffline, onClosed: handleClosed });
      });
    },
    [store],
  );

  const openDraftId = sheetProps?.draft.id ?? null;
  const control = useMemo(
    () => ({ openDraftId, isAutomaticOpeningPaused, openDraft }),
    [openDraftId, isAutomaticOpeningPaused, openDraft],
  );

  return (
    <ConfirmSheetContext value={control}>
      {children}
      {sheetProps && <QueuedConfirmSheet key={sheetProps.draft.id} {...sheetProps} />}
    </ConfirmSheetContext>
  );
}
