import { useState } from 'react';

import { useLocale } from '@/lib/i18n/locale';
import { useAppSelector } from '@/lib/store/hooks';
import { selectOwnCard } from '@/lib/store/selectors';

import { buildIntroDraft, type DraftMode } from '../model/introDraft';
import type { Intro } from '../model/intros';

export interface IntroDraft {
  mode: DraftMode;
  text: string;
  /** Some mode has edits that were neither shared nor copied. */
  hasUnusedEdits: boolean;
  setMode(mode: DraftMode): void;
  setText(text: string): void;
  markTextUsed(): void;
}

type EditsByMode = Partial<Record<DraftMode, { text: string; isUsed: boolean }>>;

export function useIntroDraft(intro: Intro): IntroDraft {
  const locale = useLocale();
  const ownerName = useAppSelector((state) => selectOwnCard(state)?.name ?? '');
  const [mode, setMode] = useState<DraftMode>('both');
  const [editsByMode, setEditsByMode] = useState<EditsByMode>({});
  const text = editsByMode[mode]?.text ?? buildIntroDraft(intro, mode, ownerName, locale);

  return {
    mode,
    text,
    hasUnusedEdits: Object.values(editsByMode).some(({ isUsed }) => !isUsed),
    setMode,
    setText: (newText) => setEditsByMode((edits) => ({ ...edits, [mode]: { text: newText, isUsed: false } })),
    markTextUsed: () => setEditsByMode((edits) => ({ ...edits, [mode]: { text, isUsed: true } })),
  };
}
