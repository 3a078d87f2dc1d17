import type { Change, ChangeResult, Operation } from '@/lib/api/types';
import { LIMITS } from '@/lib/limits';

type Rejection = NonNullable<ChangeResult['rejection']>;

function listTypedTexts(operation: Operation, rejection: Rejection): (string | null | undefined)[] {
  if (operation.action === 'delete') return [];

  switch (operation.type) {
    case 'note':
      return [operation.fields.text];
    case 'need':
      return [operation.fields.sentence];
    case 'task':
      return [operation.fields.title];
    case 'feedback':
      return [operation.fields.sent];
    case 'contact': {
      // The details of a deleted contact go with it.
      if (rejection.code === 'deleted') return [];
      const { name, role, company, homeCity, familyLocation, phones = [], emails = [] } = operation.fields;
      return [name, role, company, homeCity, familyLocation, ...phones, ...emails];
    }
    default:
      return [];
  }
}

/** What the user typed in a rejected change, without the parts that another part already contains. */
export function recoverRejectedText(change: Change, rejection: Rejection): string {
  const allTexts = change.operations.flatMap((operation) => listTypedTexts(operation, rejection));
  const texts = [...new Set(allTexts.filter((text): text is string => Boolean(text)))];
  return texts
    .filter(
      (text) => !texts.some((other) => other.length > text.length && other.toLowerCase().includes(text.toLowerCase())),
    )
    .join('\n')
    .slice(0, LIMITS.textLength);
}
