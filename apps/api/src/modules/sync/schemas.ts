import { z } from 'zod';

import { idSchema, LIMITS, timestampSchema } from '../../core/fields';
import * as records from '../records/schemas';

const createShape = { action: z.literal('create'), id: idSchema };
const updateShape = { action: z.literal('update'), id: idSchema };

const createOperationSchema = z.discriminatedUnion('type', [
  z.object({ ...createShape, type: z.literal('contact'), fields: records.contactFieldsSchema }),
  z.object({ ...createShape, type: z.literal('note'), fields: records.noteFieldsSchema }),
  z.object({ ...createShape, type: z.literal('need'), fields: records.needFieldsSchema }),
  z.object({ ...createShape, type: z.literal('task'), fields: records.taskFieldsSchema }),
  z.object({ ...createShape, type: z.literal('message'), fields: records.messageFieldsSchema }),
  z.object({ ...createShape, type: z.literal('feedback'), fields: records.feedbackFieldsSchema }),
  z.object({
    ...createShape,
    type: z.literal('introSuggestion'),
    id: records.introSuggestionIdSchema,
    fields: records.introSuggestionFieldsSchema,
  }),
]);

const updateOperationSchema = z.discriminatedUnion('type', [
  z.object({ ...updateShape, type: z.literal('contact'), fields: records.contactEditsSchema }),
  z.object({ ...updateShape, type: z.literal('note'), fields: records.noteEditsSchema }),
  z.object({ ...updateShape, type: z.literal('need'), fields: records.needEditsSchema }),
  z.object({ ...updateShape, type: z.literal('task'), fields: records.taskEditsSchema }),
  z.object({ ...updateShape, type: z.literal('ownCard'), fields: records.ownCardEditsSchema }),
  z.object({ ...updateShape, type: z.literal('cardSubmission'), fields: records.cardSubmissionEditsSchema }),
  z.object({
    ...updateShape,
    type: z.literal('introSuggestion'),
    id: records.introSuggestionIdSchema,
    fields: records.introSuggestionEditsSchema,
  }),
]);

const deleteOperationSchema = z.object({
  action: z.literal('delete'),
  type: z.enum(['contact', 'note', 'need', 'task', 'message']),
  id: idSchema,
});

const operationSchema = z
  .discriminatedUnion('action', [createOperationSchema, updateOperationSchema, deleteOperationSchema])
  .meta({ id: 'Operation' });
export type Operation = z.infer<typeof operationSchema>;

/** One user action, applied or rejected as a whole. */
export const changeSchema = z
  .object({
    id: idSchema,
    updatedAt: timestampSchema,
    operations: z.array(operationSchema).min(1).max(LIMITS.operationsPerChange),
  })
  .meta({ id: 'Change' });
export type Change = z.infer<typeof changeSchema>;

export const pushRequestSchema = z.object({ changes: z.array(changeSchema).max(LIMITS.changesPerBatch) });

/** Checks only what a result needs, so that one invalid change cannot fail its batch. */
export const pushEnvelopeSchema = z.object({
  changes: z.array(z.looseObject({ id: z.string() })).max(LIMITS.changesPerBatch),
});
export type UnvalidatedChange = z.infer<typeof pushEnvelopeSchema>['changes'][number];

const changeResultSchema = z
  .object({
    changeId: idSchema,
    /** Null when the change was applied. */
    rejection: z.object({ code: z.enum(['deleted', 'not_found', 'invalid_request']), message: z.string() }).nullable(),
  })
  .meta({ id: 'ChangeResult' });
export type ChangeResult = z.infer<typeof changeResultSchema>;
export type Rejection = NonNullable<ChangeResult['rejection']>;

export const pushResponseSchema = z.object({ results: z.array(changeResultSchema) });

export const pullQuerySchema = z.object({
  after: z.string().optional(),
  limit: z.coerce.number().int().min(1).max(2000).default(500),
});

export const syncPageSchema = z
  .object({
    records: z.object({
      contact: z.array(records.recordSchemas.contact),
      note: z.array(records.recordSchemas.note),
      need: z.array(records.recordSchemas.need),
      task: z.array(records.recordSchemas.task),
      introSuggestion: z.array(records.recordSchemas.introSuggestion),
      message: z.array(records.recordSchemas.message),
      feedback: z.array(records.recordSchemas.feedback),
      ownCard: z.array(records.recordSchemas.ownCard),
      cardSubmission: z.array(records.recordSchemas.cardSubmission),
    }),
    deletions: z.array(z.object({ type: records.recordTypeSchema, id: z.string() })),
    /** Opaque; the value of `after` for the next page. */
    cursor: z.string(),
    hasMore: z.boolean(),
    /** The account's number of records. Only a page requested without `after` has it. */
    totalCount: z.int().nullable(),
  })
  .meta({ id: 'SyncPage' });
export type SyncPage = z.infer<typeof syncPageSchema>;
