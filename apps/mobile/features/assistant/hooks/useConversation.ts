import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useCapture } from '@/features/capture/hooks/useCapture';
import { AiError } from '@/lib/ai/AiError';
import type { InterpretMessageOutput } from '@/lib/ai/types';
import { useAiClient } from '@/lib/ai/useAiClient';
import type { FieldsOf, Operation } from '@/lib/api/types';
import { useDevice } from '@/lib/device/DeviceContext';
import { useLocale } from '@/lib/i18n/locale';
import { saveChange } from '@/lib/store/changes';
import { useAppStore } from '@/lib/store/hooks';
import { selectRecords } from '@/lib/store/selectors';

import { resolveMatches, summarizeMatches } from '../model/answers';
import { findResults } from '../model/findResults';
import { buildExchangeOperations, type Exchange, findPreviousQuestion, selectHistory } from '../model/history';

/** An exchange that has not joined the history. */
export interface PendingExchange extends Exchange {
  status: 'interpreting' | 'searching' | 'confirming' | 'failed';
  /** For `failed`. Without it, the phone could not store the result. */
  aiError?: AiError;
}

interface Conversation {
  pendingExchange: PendingExchange | null;
  isBusy: boolean;
  sendMessage(text: string): Promise<void>;
  dropPendingExchange(): void;
}

export function useConversation(): Conversation {
  const { t } = useTranslation('assistant');
  const locale = useLocale();
  const store = useAppStore();
  const aiClient = useAiClient();
  const { generateId, getCurrentTime } = useDevice();
  const { confirmSentence } = useCapture();
  const [pendingExchange, setPendingExchange] = useState<PendingExchange | null>(null);
  const isBusyRef = useRef(false);
  const resolvedQuestionsRef = useRef(new Map<string, string>());

  function buildOperations(exchange: Exchange, reply: Pick<FieldsOf<'message'>, 'text' | 'results'>): Operation[] {
    return buildExchangeOperations(selectHistory(store.getState()), exchange, reply, getCurrentTime());
  }

  async function answerQuestion(exchange: Exchange, request: InterpretMessageOutput): Promise<void> {
    setPendingExchange({ ...exchange, status: 'searching' });
    const results = await store.dispatch(findResults(aiClient, request, locale));
    const text = summarizeMatches(resolveMatches(selectRecords(store.getState()), results), locale);
    await store.dispatch(saveChange(buildOperations(exchange, { text, results })));
    resolvedQuestionsRef.current.set(exchange.messageId, request.question);
    AccessibilityInfo.announceForAccessibility(text);
  }

  async function recordSentence(exchange: Exchange, sentence: string): Promise<void> {
    setPendingExchange({ ...exchange, status: 'confirming' });
    const extraOperations = buildOperations(exchange, { text: t('saved'), results: null });
    const outcome = await confirmSentence(sentence, { extraOperations });
    if (outcome === 'failed') throw new Error('confirmSentence could not store the draft');
  }

  async function sendMessage(text: string): Promise<void> {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    const exchange = { messageId: generateId(), replyId: generateId(), text };
    setPendingExchange({ ...exchange, status: 'interpreting' });
    try {
      const previousQuestion = findPreviousQuestion(selectHistory(store.getState()), resolvedQuestionsRef.current);
      const { output } = await aiClient.interpretMessage({ text, previousQuestion, locale });
      await (output.intent === 'save' ? recordSentence(exchange, output.question) : answerQuestion(exchange, output));
      setPendingExchange(null);
    } catch (error) {
      setPendingExchange({ ...exchange, status: 'failed', aiError: error instanceof AiError ? error : undefined });
    }
    isBusyRef.current = false;
  }

  return {
    pendingExchange,
    isBusy: pendingExchange !== null && pendingExchange.status !== 'failed',
    sendMessage,
    dropPendingExchange: () => setPendingExchange(null),
  };
}
