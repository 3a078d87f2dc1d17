import { randomUUID } from 'node:crypto';

import { startSession } from '@/lib/store/session';
import { buildContact, buildCreateOperation, buildNeed, buildNote } from '@/test/builders';
import { openPhone } from '@/test/phone';

import { FAULTS, FaultyNetwork } from './FaultyNetwork';
import { realServer } from './realServer';

export const PHONE_COUNT = 3;

function pickRecord(table, seed) {
  // Ids are random, so the creation order makes a schedule repeatable.
  const records = table.listValues().sort((first, second) => first.createdAt.localeCompare(second.createdAt));
  return records[seed % records.length];
}

/** Three phones of one account, with a log of what their users did. */
export class Simulation {
  phones = [];
  /** In the order in which they were saved: `{ contactId, field, value, replacedValue, changeId }`. */
  edits = [];
  notes = [];
  deletedIds = new Set();
  dismissedIds = new Set();
  /** What a phone showed again after it had shown it as deleted or dismissed. */
  resurrections = [];
  network = new FaultyNetwork();

  private stepCount = 0;
  private readonly devices = Array.from({ length: PHONE_COUNT }, () => ({
    clockSkewMs: 0,
    fault: 'none',
    shownIds: new Set(),
    goneIds: new Set(),
  }));

  async start() {
    const session = await realServer.createSession();
    for (const [index, device] of this.devices.entries()) {
      const server = { httpAdapter: (config) => this.network.sendRequest(config, device.fault) };
      this.adoptPhone(index, await openPhone(server, { apiBaseUrl: realServer.apiBaseUrl }));
      await this.phones[index].store.dispatch(startSession(session));
    }
    for (const type of ['addContact', 'addContact', 'addContact', 'suggest'])
      await this.runStep({ type, phoneIndex: 0, seed: 0 });
    await this.settle();
  }

  async runStep({ type, phoneIndex, seed }) {
    this.stepCount += 1;
    await this[type](this.phones[phoneIndex], seed, phoneIndex);
  }

  /** Ends all faults and syncs until every phone has seen every change. */
  async settle() {
    for (const device of this.devices) device.fault = 'none';
    for (const phone of [...this.phones, ...this.phones]) {
      if (!(await phone.sync())) throw new Error('A sync without faults failed');
    }
  }

  private addContact(phone) {
    const contact = buildContact({ createdAt: this.getStepTime() });
    const need = buildNeed({ contactId: contact.id });
    return phone.save(buildCreateOperation('contact', contact), buildCreateOperation('need', need));
  }

  private async editContact(phone, seed) {
    const contact = pickRecord(phone.getRecords().contact, seed);
    if (!contact) return;
    const field = seed % 2 ? 'homeCity' : 'role';
    const value = `Value ${this.stepCount}`;
    await phone.save({ action: 'update', type: 'contact', id: contact.id, fields: { [field]: value } });
    const changeId = phone.getOutbox().changes.at(-1).id;
    this.edits.push({ contactId: contact.id, field, value, replacedValue: contact[field], changeId });
  }

  private async addNote(phone, seed) {
    const contact = pickRecord(phone.getRecords().contact, seed);
    if (!contact) return;
    const note = buildNote({ contactId: contact.id, text: `Note ${randomUUID()}`, createdAt: this.getStepTime() });
    await phone.save(buildCreateOperation('note', note));
    this.notes.push({ ...note, changeId: phone.getOutbox().changes.at(-1).id });
  }

  private async deleteRecord(phone, seed) {
    const type = seed % 2 ? 'contact' : 'note';
    const record = pickRecord(phone.getRecords()[type], seed >> 1);
    if (!record) return;
    await phone.save({ action: 'delete', type, id: record.id });
    this.deletedIds.add(record.id);
  }

  /** Creates the suggestion without looking whether it exists, as a phone that has not seen it does. */
  private async suggest(phone, seed) {
    const { contact, childrenByContactId } = phone.getRecords();
    if (contact.size < 2) return;
    const [firstContactId, secondContactId] = [seed, seed + 1].map((index) => pickRecord(contact, index).id).sort();
    const [seekNeedId, offerNeedId] = [firstContactId, secondContactId].map(
      (id) => childrenByContactId.get(id).need[0].id,
    );
    // Distinct scores give the suggestions a repeatable order.
    const score = 1 / this.stepCount;
    const fields = { firstContactId, secondContactId, seekNeedId, offerNeedId, score, state: 'new', laterUntil: null };
    await phone.save({ action: 'create', type: 'introSuggestion', id: `${firstContactId}_${secondContactId}`, fields });
  }

  private async answerSuggestion(phone, seed) {
    const openSuggestions = phone
      .getRecords()
      .introSuggestion.listValues()
      .filter(({ state }) => state !== 'dismissed')
      .sort((first, second) => first.score - second.score);
    const suggestion = openSuggestions[seed % openSuggestions.length];
    if (!suggestion) return;
    const state = seed % 2 ? 'dismissed' : 'later';
    await phone.save({ action: 'update', type: 'introSuggestion', id: suggestion.id, fields: { state } });
    if (state === 'dismissed') this.dismissedIds.add(suggestion.id);
  }

  private sync(phone, seed, phoneIndex) {
    this.devices[phoneIndex].fault = FAULTS[seed % FAULTS.length];
    return phone.sync();
  }

  private syncAllAtOnce() {
    return Promise.all(this.phones.map((phone) => phone.sync()));
  }

  private async restart(phone, _seed, phoneIndex) {
    this.adoptPhone(phoneIndex, await phone.restart());
  }

  private skewClock(_phone, seed, phoneIndex) {
    this.devices[phoneIndex].clockSkewMs = ((seed % 5) - 2) * 3_600_000;
  }

  private getStepTime() {
    return new Date(this.stepCount * 1000).toISOString();
  }

  private adoptPhone(index, phone) {
    const device = this.devices[index];
    phone.adapters.getCurrentTime = () => new Date(Date.now() + device.clockSkewMs);
    phone.store.subscribe(() => this.observeRecords(device, phone.getRecords()));
    this.observeRecords(device, phone.getRecords());
    this.phones[index] = phone;
  }

  private observeRecords(device, { contact, note, introSuggestion }) {
    const hasContacts = (...ids) => ids.every((id) => contact.get(id));
    const shownRecords = [
      ...contact.listValues(),
      ...note.listValues().filter(({ contactId }) => hasContacts(contactId)),
      ...introSuggestion
        .listValues()
        .filter(
          ({ state, firstContactId, secondContactId }) =>
            state !== 'dismissed' && hasContacts(firstContactId, secondContactId),
        ),
    ];
    const shownIds = new Set(shownRecords.map(({ id }) => id));
    this.resurrections.push(...[...shownIds].filter((id) => device.goneIds.has(id)));
    for (const id of device.shownIds) if (!shownIds.has(id)) device.goneIds.add(id);
    device.shownIds = shownIds;
  }
}
