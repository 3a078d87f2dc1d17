import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ValidationError } from 'yup';

import { useSave } from '@/features/sync/hooks/useSave';
import { useAiClient } from '@/lib/ai/useAiClient';
import { useAiErrorMessage } from '@/lib/ai/useAiErrorMessage';
import { useDevice } from '@/lib/device/DeviceContext';
import { useLocale } from '@/lib/i18n/locale';
import { saveChange } from '@/lib/store/changes';
import { cleanText, requireText } from '@/lib/validation';
import { playSuccessHaptic } from '@/ui/feedback/haptics';

export type FeedbackVersion = 'original' | 'suggestion';

export interface FeedbackForm {
  texts: Record<FeedbackVersion, string>;
  selectedVersion: FeedbackVersion;
  hasSuggestion: boolean;
  isImproving: boolean;
  /** Of the selected version. */
  textError?: string;
  /** Why the last Improve failed. */
  improveError?: string;
  /** Set once the feedback is stored. */
  feedbackId: string | null;
  changeText(version: FeedbackVersion, text: string): void;
  selectVersion(version: FeedbackVersion): void;
  improveText(): Promise<void>;
  sendFeedback(): Promise<void>;
}

export function useFeedbackForm(): FeedbackForm {
  const { t } = useTranslation('feedback');
  const { generateId, getCurrentTime } = useDevice();
  const locale = useLocale();
  const aiClient = useAiClient();
  const getAiErrorMessage = useAiErrorMessage();
  const save = useSave();
  const isSendingRef = useRef(false);
  const [texts, setTexts] = useState({ original: '', suggestion: '' });
  const [selectedVersion, selectVersion] = useState<FeedbackVersion>('original');
  // The AI's input and output, without the user's later edits.
  const [improvement, setImprovement] = useState<{ original: string; aiDraft: string } | null>(null);
  const [isImproving, setIsImproving] = useState(false);
  const [improveError, setImproveError] = useState<string>();
  const [isValidated, setIsValidated] = useState(false);
  const [feedbackId, setFeedbackId] = useState<string | null>(null);

  function validateText(): { text: string; error?: undefined } | { text?: undefined; error: string } {
    try {
      return { text: requireText(() => t('required')).validateSync(texts[selectedVersion]) };
    } catch (error) {
      if (error instanceof ValidationError) return { error: error.message };
      throw error;
    }
  }

  const { text, error: textError } = validateText();

  function changeText(version: FeedbackVersion, changedText: string): void {
    setIsValidated(false);
    setTexts((currentTexts) => ({ ...currentTexts, [version]: changedText }));
  }

  async function improveText(): Promise<void> {
    setIsValidated(true);
    if (!text) return;
    Keyboard.dismiss();
    setIsImproving(true);
    setImproveError(undefined);
    try {
      const aiDraft = cleanText((await aiClient.draftFeedback({ text, locale })).output.draft);
      setImprovement({ original: text, aiDraft });
      changeText('suggestion', aiDraft);
      selectVersion('suggestion');
    } catch (error) {
      setImproveError(getAiErrorMessage(error));
    }
    setIsImproving(false);
  }

  async function sendFeedback(): Promise<void> {
    setIsValidated(true);
    if (!text || isSendingRef.current) return;
    isSendingRef.current = true;
    const id = generateId();
    const versions = improvement ?? { original: text, aiDraft: null };
    const fields = { ...versions, sent: text, createdAt: getCurrentTime().toISOString() };
    isSendingRef.current = await save(saveChange([{ action: 'create', type: 'feedback', id, fields }]));
    if (!isSendingRef.current) return;
    playSuccessHaptic();
    setFeedbackId(id);
  }

  return {
    texts,
    selectedVersion,
    hasSuggestion: improvement !== null,
    isImproving,
    textError: isValidated ? textError : undefined,
    improveError,
    feedbackId,
    changeText,
    selectVersion,
    improveText,
    sendFeedback,
  };
}
