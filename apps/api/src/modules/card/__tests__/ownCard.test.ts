import { describe, expect, it } from 'vitest';

import { CARD_FIELDS, createCardOwner, submitVisitorForm } from '../../../../test/ownCard';
import { pullPage } from '../../../../test/sync';
import { startTestServer } from '../../../../test/testServer';

const server = await startTestServer();

describe('POST /own-card', () => {
  it('assigns a slug of 8 characters', async () => {
    const { card } = await createCardOwner(server);

    expect(card).toMatchObject({ ...CARD_FIELDS, slug: expect.stringMatching(/^[a-z0-9]{8}$/) });
  });

  it('names the account after the card', async () => {
    const owner = await createCardOwner(server);

    const { body } = await owner.client.get('/account');

    expect(body).toMatchObject({ displayName: 'Mara Lindqvist', hasOwnCard: true });
  });

  it('returns the same card to concurrent requests', async () => {
    const user = await server.signIn();

    const [first, second] = await Promise.all([1, 2].map(() => user.client.post('/own-card').send(CARD_FIELDS)));

    expect([first.status, second.status]).toEqual([200, 200]);
    expect(second.body).toEqual(first.body);
  });

  it('leaves an existing card unchanged', async () => {
    const owner = await createCardOwner(server);

    const { body } = await owner.client.post('/own-card').send({ ...CARD_FIELDS, name: 'Other Name' });

    expect(body).toEqual(owner.card);
  });

  it.each([
    ['another scheme than HTTP', 'javascript:alert(1)'],
    ['U+0000', 'https://northlight.example/\0/about'],
    ['an unpaired surrogate', 'https://northlight.example/\ud800'],
  ])('refuses a website with %s', async (_description, website) => {
    const user = await server.signIn();

    const { body } = await user.client.post('/own-card').send({ ...CARD_FIELDS, website });

    expect(body.error).toMatchObject({ code: 'invalid_request', field: 'website' });
  });
});

describe('PATCH /own-card', () => {
  it('renames the account', async () => {
    const owner = await createCardOwner(server);

    await owner.client.patch('/own-card').send({ name: 'Mara Berg' }).expect(200);

    expect((await owner.client.get('/account')).body.displayName).toBe('Mara Berg');
  });

  it('changes the public page', async () => {
    const owner = await createCardOwner(server);

    await owner.client.patch('/own-card').send({ role: 'Partner' }).expect(200);

    expect((await server.client.get(owner.cardPath)).text).toContain('Partner, Northlight Studio');
  });
});

describe('POST /own-card/link', () => {
  it('moves the page to a new link', async () => {
    const owner = await createCardOwner(server);

    const { body: card } = await owner.client.post('/own-card/link').expect(200);

    await server.client.get(`/c/${card.slug}`).expect(200);
    await server.client.get(owner.cardPath).expect(404);
  });

  it('keeps the visitors', async () => {
    const owner = await createCardOwner(server);
    await submitVisitorForm(server, owner.cardPath);

    await owner.client.post('/own-card/link').expect(200);

    expect((await pullPage(owner)).records.cardSubmission).toMatchObject([{ name: 'Noor Haddad' }]);
  });

  it('requires an own card', async () => {
    const user = await server.signIn();

    await user.client.post('/own-card/link').expect(404);
  });
});

describe('the next pull', () => {
  it('delivers a created card', async () => {
    const user = await server.signIn();
    const { cursor } = await pullPage(user);

    const { body: card } = await user.client.post('/own-card').send(CARD_FIELDS);

    expect((await pullPage(user, { after: cursor })).records.ownCard).toEqual([card]);
  });

  it('delivers a replaced link', async () => {
    const owner = await createCardOwner(server);
    const { cursor } = await pullPage(owner);

    const { body: card } = await owner.client.post('/own-card/link');

    expect((await pullPage(owner, { after: cursor })).records.ownCard).toEqual([card]);
  });

  it('delivers a visitor', async () => {
    const owner = await createCardOwner(server);
    const { cursor } = await pullPage(owner);

    await submitVisitorForm(server, owner.cardPath);

    expect((await pullPage(owner, { after: cursor })).records.cardSubmission).toMatchObject([{ state: 'pending' }]);
  });
});
