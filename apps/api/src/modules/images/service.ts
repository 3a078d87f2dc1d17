import { and, eq, notInArray, type SQL } from 'drizzle-orm';

import { HttpError } from '../../core/errors';
import type { Dependencies } from '../../dependencies';
import { getRecord } from '../records/service';
import { runOwnerTransaction } from '../sync/transaction';
import { encodeCardImage } from './encoding';
import { getImageKey, type Image } from './keys';
import { deleteImageFiles } from './removal';
import { images } from './tables';

function belongsToContact({ ownerId, contactId }: Image): SQL | undefined {
  return and(eq(images.ownerId, ownerId), eq(images.contactId, contactId));
}

/** An image is immutable: a second upload under the same name changes nothing. */
export async function storeImage(dependencies: Dependencies, image: Image, content: Buffer): Promise<void> {
  const jpeg = await encodeCardImage(content);

  // The owner lock orders the upload against a deletion of the contact or the account, so no file is left behind.
  const obsoleteImages = await runOwnerTransaction(dependencies.database, image.ownerId, async (transaction) => {
    const { cardImagePath } = await getRecord(transaction, image.ownerId, 'contact', image.contactId);
    const { rowCount } = await transaction.insert(images).values(image).onConflictDoNothing();
    if (rowCount === 1) await dependencies.fileStore.writeFile(getImageKey(image), jpeg);

    // An upload may precede the change that attaches it, so it is kept beside the attached image.
    const keptFileNames = [image.fileName, cardImagePath ?? image.fileName];
    return transaction
      .delete(images)
      .where(and(belongsToContact(image), notInArray(images.fileName, keptFileNames)))
      .returning();
  });

  await deleteImageFiles(dependencies, obsoleteImages);
}

export async function readImage({ database, fileStore }: Dependencies, image: Image): Promise<Buffer> {
  await getRecord(database, image.ownerId, 'contact', image.contactId);

  const imageCount = await database.$count(images, and(belongsToContact(image), eq(images.fileName, image.fileName)));
  if (imageCount === 0) throw new HttpError('not_found', `image ${image.fileName} does not exist`);
  return fileStore.readFile(getImageKey(image));
}
