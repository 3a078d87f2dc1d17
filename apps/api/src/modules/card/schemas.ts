import type { StoredRecord } from '../records/schemas';

export type OwnCard = StoredRecord<'ownCard'>;
