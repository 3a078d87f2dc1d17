import type { Need, Note } from '@/lib/api/types';

/** What a sheet on the contact's screen edits. Without a record, it adds one. */
export type EditorTarget = { type: 'note'; note?: Note } | { type: 'need'; need?: Need } | { type: 'task' };
