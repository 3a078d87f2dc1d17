import { and, eq, or, sql } from 'drizzle-orm';

import { isAnyOf } from '../../core/bulk';
import type { Executor } from '../../core/database';
import type { Dependencies } from '../../dependencies';
import type { Write } from '../sync/workingSet';
import { getImageKey, type Image } from './keys';
import { images } from './tables';

/** Deletes the rows of the images that `writes` replace or orphan. Delete their files after the commit. */
export async function deleteObsoleteImages(transaction: Executor, ownerId: string, writes: Write[]): Promise<Image[]> {
  const contactWrites = writes.filter((write) => write.type === 'contact');
  const deletedContactIds = contactWrites.filter((write) => write.isDeleted).map((write) => write.id);
  const replacedFiles = contactWrites
    .filter(({ row, previousRow }) => previousRow?.cardImagePath && previousRow.cardImagePath !== row?.cardImagePath)
    .map(({ id, previousRow }) => `${id}/${previousRow?.cardImagePath}`);
  if (deletedContactIds.length + replacedFiles.length === 0) return [];

  const isObsolete = or(
    isAnyOf(images.contactId, deletedContactIds),
    isAnyOf(sql`${images.contactId} || '/' || ${images.fileName}`, replacedFiles),
  );
  return transaction
    .delete(images)
    .where(and(eq(images.ownerId, ownerId), isObsolete))
    .returning();
}

/** A failure is only logged: the rows are gone, so the files can no longer be requested. */
export async function deleteImageFiles({ fileStore, logger }: Dependencies, deletedImages: Image[]): Promise<void> {
  for (const key of deletedImages.map(getImageKey)) {
    await fileStore.deleteFile(key).catch((error) => logger.error({ err: error, key }, 'Image file was not deleted'));
  }
}
