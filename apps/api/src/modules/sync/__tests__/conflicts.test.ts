import { describe, expect, it } from 'vitest';

import { buildDeletion, buildNeedCreation, buildNetwork, buildUpdate, EARLIER, LATER } from '../../../../test/builders';
import { pullRecord, pushChange, signInWithNetwork } from '../../../../test/sync';
import { startTestServer } from '../../../../test/testServer';

const server = await startTestServer();

describe('field conflicts', () => {
  it('keeps both edits of different fields when the older one arrives last', async () => {
    const { user, contact } = await signInWithNetwork(server);

    await pushChange(user, [buildUpdate(contact, { homeCity: 'Bonn' })], LATER);
    await pushChange(user, [buildUpdate(contact, { phones: ['+49 30 555 0100'] })], EARLIER);

    expect(await pullRecord(user, contact)).toMatchObject({
      homeCity: 'Bonn',
      phones: ['+49 30 555 0100'],
      updatedAt: LATER,
    });
  });

  it('keeps the later edit of one field', async () => {
    const { user, contact } = await signInWithNetwork(server);

    await pushChange(user, [buildUpdate(contact, { homeCity: 'Bonn' })], LATER);
    await pushChange(user, [buildUpdate(contact, { homeCity: 'Graz' })], EARLIER);

    expect(await pullRecord(user, contact)).toMatchObject({ homeCity: 'Bonn' });
  });

  it('gives a tie to the later arrival', async () => {
    const { user, contact } = await signInWithNetwork(server);

    await pushChange(user, [buildUpdate(contact, { homeCity: 'Bonn' })], LATER);
    await pushChange(user, [buildUpdate(contact, { homeCity: null })], LATER);

    expect(await pullRecord(user, contact)).toMatchObject({ homeCity: null });
  });

  it('clamps a future timestamp, so that a later edit still wins', async () => {
    const { user, contact } = await signInWithNetwork(server);

    await pushChange(user, [buildUpdate(contact, { homeCity: 'Bonn' })], '2999-01-01T00:00:00.000Z');
    await pushChange(user, [buildUpdate(contact, { homeCity: 'Graz' })], new Date().toISOString());

    expect(await pullRecord(user, contact)).toMatchObject({ homeCity: 'Graz' });
  });
});

describe('intro suggestions', () => {
  it.each(['dismissed', 'introduced'])('keeps %s against a later non-terminal state', async (state) => {
    const { user, introSuggestion } = await signInWithNetwork(server);

    await pushChange(user, [buildUpdate(introSuggestion, { state })], EARLIER);
    await pushChange(user, [buildUpdate(introSuggestion, { state: 'later' })], LATER);

    expect(await pullRecord(user, introSuggestion)).toMatchObject({ state });
  });

  it('applies an older dismissal over a later non-terminal state', async () => {
    const { user, introSuggestion } = await signInWithNetwork(server);

    await pushChange(user, [buildUpdate(introSuggestion, { state: 'later' })], LATER);
    await pushChange(user, [buildUpdate(introSuggestion, { state: 'dismissed' })], EARLIER);

    expect(await pullRecord(user, introSuggestion)).toMatchObject({ state: 'dismissed' });
  });

  it('keeps a dismissal when another phone creates the same pair', async () => {
    const { user, introSuggestion } = await signInWithNetwork(server);

    await pushChange(user, [buildUpdate(introSuggestion, { state: 'dismissed' })], EARLIER);
    await pushChange(user, [introSuggestion], LATER);

    expect(await pullRecord(user, introSuggestion)).toMatchObject({ state: 'dismissed' });
  });

  it('rejects an id that is not the sorted pair of contact ids', async () => {
    const user = await server.signIn();
    const network = buildNetwork();
    network.introSuggestion.id = network.introSuggestion.id.split('_').reverse().join('_');

    const rejection = await pushChange(user, Object.values(network));

    expect(rejection?.code).toBe('invalid_request');
  });

  it('skips a suggestion for a deleted contact and applies the rest of its change', async () => {
    const user = await server.signIn();
    const { introSuggestion, ...network } = buildNetwork();
    await pushChange(user, [...Object.values(network), buildDeletion(network.otherContact)]);
    const need = buildNeedCreation(network.contact.id);

    await pushChange(user, [need, introSuggestion]);

    expect(await pullRecord(user, need)).toBeDefined();
    expect(await pullRecord(user, introSuggestion)).toBeUndefined();
  });
});
