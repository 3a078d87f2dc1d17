import type { images } from './tables';

export type Image = typeof images.$inferSelect;

export function getImageKey({ ownerId, contactId, fileName }: Image): string {
  return `${ownerId}/${contactId}_${fileName}`;
}
