import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { buildEmptyContactFields, type ContactFields } from '@/features/contacts/model/contactFields';
import type { CardSubmission, Operation } from '@/lib/api/types';
import { selectRecords } from '@/lib/store/selectors';
import type { RootState } from '@/lib/store/types';

/** Newest first. */
export const selectPendingVisitors = createSelector(
  [(state: RootState) => selectRecords(state).cardSubmission],
  (submissions) =>
    submissions
      .listValues()
      .filter(({ state }) => state === 'pending')
      .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt)),
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);

export function convertToContactFields({ name, company, email, phone }: CardSubmission, now: Date): ContactFields {
  return {
    ...buildEmptyContactFields('cardVisitor', now),
    name,
    company,
    emails: email ? [email] : [],
    phones: phone ? [phone] : [],
  };
}

export function buildStateOperation({ id }: CardSubmission, state: CardSubmission['state']): Operation {
  return { action: 'update', type: 'cardSubmission', id, fields: { state } };
}
