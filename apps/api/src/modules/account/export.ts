import { type PassThrough, Readable } from 'node:stream';

import { eq, sql } from 'drizzle-orm';
import { ZipFile } from 'yazl';

import { type Executor, runTransaction } from '../../core/database';
import type { Dependencies } from '../../dependencies';
import { getAccount } from '../auth/users';
import { buildVCard } from '../card/vcard';
import { getImageKey } from '../images/keys';
import { images } from '../images/tables';
import { listRecords } from '../records/repository';
import { recordTypeSchema } from '../records/schemas';

export async function exportContacts(executor: Executor, ownerId: string): Promise<string> {
  const contacts = await listRecords(executor, ownerId, 'contact');
  return contacts.map(buildVCard).join('');
}

function addJsonFile(zipFile: ZipFile, fileName: string, value: unknown): void {
  zipFile.addBuffer(Buffer.from(JSON.stringify(value, null, 2)), fileName);
}

/** Returns a zip stream. Images are read one at a time as the client consumes it, after the transaction has ended. */
export async function exportArchive({ database, fileStore }: Dependencies, ownerId: string): Promise<Readable> {
  const zipFile = new ZipFile();
  const output = zipFile.outputStream as PassThrough;
  zipFile.on('error', (error) => output.destroy(error));

  const imageRows = await runTransaction(database, async (transaction) => {
    // One snapshot, so that no note or image lacks its contact.
    await transaction.execute(sql`set transaction isolation level repeatable read, read only`);
    addJsonFile(zipFile, 'account.json', await getAccount(transaction, ownerId));
    for (const type of recordTypeSchema.options) {
      addJsonFile(zipFile, `records/${type}.json`, await listRecords(transaction, ownerId, type));
    }
    return transaction.select().from(images).where(eq(images.ownerId, ownerId));
  });

  for (const image of imageRows) {
    zipFile.addReadStreamLazy(`images/${image.contactId}/${image.fileName}`, { compress: false }, (callback) => {
      fileStore.readFile(getImageKey(image)).then(
        (content) => callback(null, Readable.from(content)),
        (error) => output.destroy(error),
      );
    });
  }
  zipFile.end();
  return output;
}
