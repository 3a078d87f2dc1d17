import { createContext, useCallback, useContext, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { BottomSheet } from './BottomSheet';
import { OverlayLayers } from './OverlayLayers';

interface Prompt<Answer> {
  title?: string;
  renderContent(submitAnswer: (answer: Answer | null) => void): ReactNode;
}

/** Resolves after the sheet has closed, to null when it was dismissed or another prompt is showing. */
type ShowPrompt = <Answer>(prompt: Prompt<Answer>) => Promise<Answer | null>;

const ShowPromptContext = createContext<ShowPrompt | null>(null);

function PromptSheet<Answer>({
  prompt,
  onClosed,
}: {
  prompt: Prompt<Answer>;
  onClosed(answer: Answer | null): void;
}): ReactElement {
  const [result, setResult] = useState<{ answer: Answer | null } | null>(null);

  function submitAnswer(answer: Answer | null): void {
    setResult((firstResult) => firstResult ?? { answer });
  }

  return (
    <BottomSheet
      isOpen={result === null}
      title={prompt.title}
      onRequestClose={() => submitAnswer(null)}
      onClosed={() => onClosed(result?.answer ?? null)}
    >
      {prompt.renderContent(submitAnswer)}
    </BottomSheet>
  );
}

export function PromptProvider({ children }: { children: ReactNode }): ReactElement {
  const [sheet, setSheet] = useState<ReactNode>(null);
  const isShowingRef = useRef(false);
  const promptCountRef = useRef(0);

  const showPrompt = useCallback(<Answer,>(prompt: Prompt<Answer>): Promise<Answer | null> => {
    if (isShowingRef.current) return Promise.resolve(null);
    isShowingRef.current = true;
    promptCountRef.current += 1;
    Keyboard.dismiss();
    return new Promise((resolve) => {
      function finishPrompt(answer: Answer | null): void {
        isShowingRef.current = false;
        setSheet(null);
        resolve(answer);
      }
      setSheet(<PromptSheet key={promptCountRef.current} prompt={prompt} onClosed={finishPrompt} />);
    });
  }, []);

  return (
    <ShowPromptContext value={showPrompt}>
      <OverlayLayers prompt={sheet}>{children}</OverlayLayers>
    </ShowPromptContext>
  );
}

export function usePrompt(): ShowPrompt {
  const showPrompt = useContext(ShowPromptContext);
  if (!showPrompt) throw new Error('usePrompt must be called inside KitProvider');
  return showPrompt;
}
