import type { Operation } from '@/lib/api/types';
import type { Draft } from '@/lib/store/slices/outbox';

export interface CaptureDraft extends Draft {
  /** Saved in the same change as the capture, also after a postponement or a restart. */
  extraOperations?: Operation[];
}
