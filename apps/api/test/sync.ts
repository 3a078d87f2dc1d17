import type { ChangeResult, SyncPage } from '../src/modules/sync/schemas';
import { buildChange, buildNetwork } from './builders';
import type { TestServer, TestUser } from './testServer';

type Client = Pick<TestUser, 'client'>;

export async function pushChanges({ client }: Client, changes: object[]): Promise<ChangeResult[]> {
  return (await client.post('/sync/changes').send({ changes }).expect(200)).body.results;
}

/** Pushes one change and returns its rejection, or null. */
export async function pushChange(user: Client, operations: object[], updatedAt?: string) {
  const [result] = await pushChanges(user, [buildChange(operations, updatedAt)]);
  return result.rejection;
}

export async function pullPage({ client }: Client, query: { after?: string; limit?: number } = {}): Promise<SyncPage> {
  return (await client.get('/sync/changes').query(query).expect(200)).body;
}

export async function pullRecord(user: Client, { type, id }: { type: keyof SyncPage['records']; id: string }) {
  const { records } = await pullPage(user);
  return records[type].find((record) => record.id === id);
}

export function getRecordIds({ records }: SyncPage): string[] {
  return Object.values(records).flatMap((group) => group.map((record) => record.id));
}

export async function signInWithNetwork(server: TestServer) {
  const user = await server.signIn();
  const network = buildNetwork();
  const rejection = await pushChange(user, Object.values(network));
  if (rejection) throw new Error(`The test network was rejected: ${rejection.message}`);
  return { user, ...network };
}
