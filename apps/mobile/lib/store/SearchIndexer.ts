import { Mutex } from 'async-mutex';

import { EMPTY_RECORD_SET, listChangedContactIds, NO_CHILDREN, type RecordSet } from '@/lib/records/recordSet';
import { createSearchIndex } from '@/lib/search/searchIndex';
import { prepareTaxonomy } from '@/lib/search/taxonomy/lexicon';
import { processInSlices } from '@/lib/timeSlicing';

/** Keeps the search index equal to a record set by indexing only the contacts that changed. */
export class SearchIndexer {
  readonly index = createSearchIndex();
  private readonly mutex = new Mutex();
  private indexedRecords = EMPTY_RECORD_SET;

  /** Resolves to whether the index changed. `getRecords` is read once earlier updates have finished. */
  updateIndex(getRecords: () => RecordSet): Promise<boolean> {
    return this.mutex.runExclusive(async () => {
      // Each step of the generator compiles a part of the taxonomy.
      await processInSlices(prepareTaxonomy(), () => {});

      const records = getRecords();
      const changedContactIds = listChangedContactIds(records, this.indexedRecords);
      await processInSlices(changedContactIds, (contactId) => this.indexContact(records, contactId));
      this.indexedRecords = records;
      return changedContactIds.size > 0;
    });
  }

  private indexContact(records: RecordSet, contactId: string): void {
    const contact = records.contact.get(contactId);
    const children = records.childrenByContactId.get(contactId) ?? NO_CHILDREN;
    if (contact) this.index.setContact({ contact, notes: children.note, needs: children.need });
    else this.index.removeContact(contactId);
  }
}
