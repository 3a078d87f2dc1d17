import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import type { AssistantMessage, FieldsOf, Operation } from '@/lib/api/types';
import { LIMITS } from '@/lib/limits';
import { saveChanges } from '@/lib/store/changes';
import { selectRecords } from '@/lib/store/selectors';
import type { AppThunk, RootState } from '@/lib/store/types';

/** A message of the user and the assistant's reply. They join the history together. */
export interface Exchange {
  messageId: string;
  replyId: string;
  text: string;
}

/** Oldest first. */
export const selectHistory = createSelector(
  [(state: RootState) => selectRecords(state).message],
  (messages) => messages.listValues().sort((first, second) => (first.createdAt < second.createdAt ? -1 : 1)),
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);

/** Both messages follow the last one in `history`, even when another phone's clock is ahead. */
export function buildExchangeOperations(
  history: AssistantMessage[],
  { messageId, replyId, text }: Exchange,
  reply: Pick<FieldsOf<'message'>, 'text' | 'results'>,
  now: Date,
): Operation[] {
  const lastMessage = history.at(-1);
  const time = Math.max(now.getTime(), lastMessage ? Date.parse(lastMessage.createdAt) + 1 : 0);
  return [
    {
      action: 'create',
      type: 'message',
      id: messageId,
      fields: { role: 'user', text, results: null, createdAt: new Date(time).toISOString() },
    },
    {
      action: 'create',
      type: 'message',
      id: replyId,
      fields: { role: 'assistant', ...reply, createdAt: new Date(time + 1).toISOString() },
    },
  ];
}

/** The question that a follow-up refers to. `resolvedQuestions` holds earlier follow-ups in full, by message id. */
export function findPreviousQuestion(
  history: AssistantMessage[],
  resolvedQuestions: ReadonlyMap<string, string>,
): string | null {
  const question = history[history.findLastIndex(({ results }) => results !== null) - 1];
  return question ? (resolvedQuestions.get(question.id) ?? question.text) : null;
}

export function clearHistory(): AppThunk {
  return (dispatch, getState) => {
    const deletions = selectHistory(getState()).map(({ id }): Operation => ({ action: 'delete', type: 'message', id }));
    const changes: Operation[][] = [];
    while (deletions.length > 0) changes.push(deletions.splice(0, LIMITS.operationsPerChange));
    return dispatch(saveChanges(changes));
  };
}
