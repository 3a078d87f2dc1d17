import type { z } from 'zod';

import type { ownCardFieldsSchema, StoredRecord } from '../records/schemas';

export type OwnCard = StoredRecord<'ownCard'>;
export type OwnCardFields = z.infer<typeof ownCardFieldsSchema>;
