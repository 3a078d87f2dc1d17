import { useEffect, useState } from 'react';

import { saveUnsentText } from '@/lib/store/drafts';
import { useAppStore } from '@/lib/store/hooks';

const TYPING_PAUSE_MS = 500;

/** The capture box's text. It is stored at each pause in typing, so that it is still there after a restart. */
export function useUnsentText(): [string, (text: string) => void] {
  const store = useAppStore();
  const [text, setText] = useState(() => store.getState().outbox.unsentText);

  useEffect(() => {
    function storeText(): void {
      const { session, outbox } = store.getState();
      // After a failed write the text is still on screen, and submitting it reports the failure.
      if (session.account && text !== outbox.unsentText) store.dispatch(saveUnsentText(text)).catch(() => {});
    }
    const timer = setTimeout(storeText, text === '' ? 0 : TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [store, text]);

  return [text, setText];
}
