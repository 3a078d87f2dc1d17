import { readdir } from 'node:fs/promises';

import { sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';

import { createSelfSignedPassOptions } from '../../../../dev/passCertificate';
import { createPopulatedAccount } from '../../../../test/populatedAccount';
import { startTestServer } from '../../../../test/testServer';
import { hashToken } from '../../../core/tokens';
import { createPassSigner } from '../../../gateways/passSigner';

const server = await startTestServer({ dependencies: { passSigner: createPassSigner(createSelfSignedPassOptions()) } });

async function createAccountInEveryTable() {
  const owner = await createPopulatedAccount(server);
  await owner.client.delete(`/needs/${owner.network.otherNeed.id}`).expect(204);
  await owner.client.post('/own-card/pass-link').expect(200);
  await server.client.post('/auth/magic').send({ email: owner.email, locale: 'en' }).expect(204);
  return owner;
}

async function listTableNames() {
  const { rows } = await server.database.execute(sql`select tablename from pg_tables where schemaname = 'public'`);
  return rows.map((row) => row.tablename);
}

/** The tables with a row that mentions the account's id or address in any column, in plain or hashed form. */
async function findTablesWithAccount({ id, email }) {
  const pattern = [id, email, hashToken(id), hashToken(email)].join('|');
  const tableNames = [];
  for (const tableName of await listTableNames()) {
    const query = sql`select from ${sql.identifier(tableName)} as entry where entry::text ~ ${pattern}`;
    if ((await server.database.execute(query)).rowCount > 0) tableNames.push(tableName);
  }
  return tableNames;
}

describe('DELETE /account', () => {
  it('removes the account from every table', async () => {
    const owner = await createAccountInEveryTable();
    // Fails for a new table until createAccountInEveryTable fills it.
    expect(await findTablesWithAccount(owner)).toEqual(await listTableNames());

    await owner.client.delete('/account').expect(204);

    expect(await findTablesWithAccount(owner)).toEqual([]);
  });

  it('removes the image files', async () => {
    const owner = await createPopulatedAccount(server);
    expect(await readdir(server.fileDirectory)).toContain(owner.id);

    await owner.client.delete('/account').expect(204);

    expect(await readdir(server.fileDirectory)).not.toContain(owner.id);
  });

  it('ends the sessions of other phones', async () => {
    const user = await server.signIn();
    const otherPhone = await server.signIn(user.email);

    await user.client.delete('/account').expect(204);

    await otherPhone.client.get('/account').expect(401);
  });

  it('removes the public page', async () => {
    const owner = await createPopulatedAccount(server);

    await owner.client.delete('/account').expect(204);

    await server.client.get(owner.cardPath).expect(404);
  });

  it('keeps the rows and images of other accounts', async () => {
    const [owner, otherOwner] = [await createPopulatedAccount(server), await createAccountInEveryTable()];

    await owner.client.delete('/account').expect(204);

    expect(await findTablesWithAccount(otherOwner)).toEqual(await listTableNames());
    await otherOwner.client.get(otherOwner.imagePath).expect(200);
  });

  it('can be retried after the file store failed', async () => {
    const owner = await createPopulatedAccount(server);
    vi.spyOn(server.dependencies.fileStore, 'deleteOwnerFiles').mockRejectedValueOnce(new Error('Disk failure'));

    await owner.client.delete('/account').expect(500);

    await owner.client.delete('/account').expect(204);
  });
});
