import { unzipSync } from 'fflate';
import { expect, it } from 'vitest';

import { createSelfSignedPassOptions } from '../../dev/passCertificate';
import {
  buildChange,
  buildDeletion,
  buildImage,
  buildNeedCreation,
  buildNetwork,
  buildUpdate,
  LATER,
} from '../../test/builders';
import { getRecordIds, pullPage, pushChange, pushChanges } from '../../test/sync';
import { startTestServer } from '../../test/testServer';
import { buildOpenApiDocument } from '../core/openapi';
import { createPassSigner } from '../gateways/passSigner';
import { createOwnCard } from '../modules/card/service';
import { submitVisitor } from '../modules/card/submissions';
import { RESOURCES } from '../modules/records/resources';
import { routes } from '../routes';

const server = await startTestServer({ dependencies: { passSigner: createPassSigner(createSelfSignedPassOptions()) } });

const SECRET = 'Confidential';
const CARD = { name: 'Otto', role: null, company: null, phone: null, email: null, website: null };
const JPEG = await buildImage().jpeg().toBuffer();

const owner = await server.signIn(`${SECRET.toLowerCase()}@example.com`);
const network = buildNetwork();
const { contact, note, need, task, introSuggestion, message, feedback } = network;
await pushChange(owner, [...Object.values(network), buildUpdate(contact, { name: SECRET })]);
const ownCard = await createOwnCard(server.dependencies, owner.id, { ...CARD, name: SECRET });
const submissionId = await submitVisitor(
  server.dependencies,
  ownCard,
  { name: SECRET, email: null, phone: null, company: null },
  'ip',
);
const imagePath = `/contacts/${contact.id}/images/${contact.fields.cardImagePath}`;
await owner.client.put(imagePath).type('jpeg').send(JPEG).expect(204);

const ownerIds = { ...network, cardSubmission: { id: submissionId } };
const buildBody = ({ id, fields }) => ({ id, ...fields });

/** A valid body, aimed at the owner's records where it can be, and the status that another account must get. */
const REQUESTS_WITH_BODY = {
  pushChanges: [{ changes: Object.values(network).map((record) => buildChange([buildDeletion(record)], LATER)) }, 200],
  createContact: [buildBody(contact), 200],
  createNote: [buildBody(note), 404],
  createNeed: [buildBody(need), 404],
  createTask: [buildBody(task), 404],
  createIntroSuggestion: [buildBody(introSuggestion), 404],
  createMessage: [buildBody(message), 200],
  createFeedback: [buildBody(feedback), 200],
  updateContact: [{ name: 'Changed' }, 404],
  updateNote: [{ text: 'Changed' }, 404],
  updateNeed: [{ active: false }, 404],
  updateTask: [{ state: 'done' }, 404],
  updateIntroSuggestion: [{ state: 'dismissed' }, 404],
  updateCardSubmission: [{ state: 'ignored' }, 404],
  uploadContactImage: [JPEG, 404],
  createOwnCard: [CARD, 200],
  updateOwnCard: [{ name: 'Changed' }, 200],
  updateAccount: [{ locale: 'de', requiresOwnKey: true }, 200],
  extractCapture: [{ text: 'Met Ida', capturedAt: LATER, timeZone: 'UTC', locale: 'en' }, 200],
  interpretMessage: [{ text: 'Who do I know?', previousQuestion: null, locale: 'en' }, 200],
  selectContacts: [{ question: 'Who do I know?', candidates: [], locale: 'en' }, 200],
  draftFeedback: [{ text: 'nice', locale: 'en' }, 503],
};

const { paths } = buildOpenApiDocument(routes.map((route) => route.contract));
const operations = Object.entries(paths)
  .flatMap(([path, methods]) => Object.entries(methods).map(([method, operation]) => ({ path, method, ...operation })))
  .filter((operation) => operation.security.length > 0);

function fillPath(path: string): string {
  if (path.endsWith('/images/{fileName}')) return imagePath;
  const resource = RESOURCES.find((candidate) => path === `${candidate.path}/{id}`);
  const filledPath = resource ? `${resource.path}/${ownerIds[resource.type].id}` : path;
  if (filledPath.includes('{')) throw new Error(`fillPath has no owner's record for ${path}`);
  return filledPath;
}

function sendRequest(client, { operationId, method, path, requestBody }) {
  const request = client[method](fillPath(path));
  if (!requestBody) return request;
  if (!(operationId in REQUESTS_WITH_BODY)) throw new Error(`REQUESTS_WITH_BODY has no entry for ${operationId}`);
  return request.type(Object.keys(requestBody.content)[0]).send(REQUESTS_WITH_BODY[operationId][0]);
}

/** Guards against a request that passes only because it is invalid. */
function getExpectedStatuses({ operationId, path }): number[] {
  if (operationId in REQUESTS_WITH_BODY) return [REQUESTS_WITH_BODY[operationId][1]];
  return path.includes('{') ? [404] : [200, 204];
}

function readResponseText({ type, body }): string {
  const parts = type === 'application/zip' ? Object.values(unzipSync(body)) : [body];
  return parts.map((part) => Buffer.from(part).toString()).join();
}

async function readOwnerState() {
  const [account, image] = await Promise.all(['/account', imagePath].map((path) => owner.client.get(path).expect(200)));
  return { page: await pullPage(owner), account: account.body, image: image.body };
}

const initialOwnerState = await readOwnerState();

async function signInOtherUser() {
  const otherUser = await server.signIn();
  await createOwnCard(server.dependencies, otherUser.id, CARD);
  return otherUser;
}

it.each(operations)('$operationId answers 401 without a token', async (operation) => {
  await sendRequest(server.client, operation).expect(401);
});

it.each(operations)("$operationId gives another account no access to the owner's data", async (operation) => {
  const { client } = await signInOtherUser();

  const response = await sendRequest(client, operation).responseType('arraybuffer');

  expect(getExpectedStatuses(operation)).toContain(response.status);
  expect(readResponseText(response)).not.toMatch(new RegExp(`${SECRET}|${owner.id}`, 'i'));
  expect(await readOwnerState()).toEqual(initialOwnerState);
});

it.each(RESOURCES)("lists none of the owner's records at $path", async ({ path }) => {
  const { client } = await server.signIn();

  await client.get(path).expect(200, []);
});

it("lets another account pull none of the owner's records", async () => {
  expect(getRecordIds(await pullPage(await server.signIn()))).toEqual([]);
});

it("lets another account neither edit nor reference the owner's records through sync", async () => {
  const otherUser = await signInOtherUser();
  const otherNetwork = buildNetwork();
  await pushChange(otherUser, Object.values(otherNetwork));
  const foreignOperations = [
    buildUpdate(contact, { name: 'Changed' }),
    buildUpdate({ type: 'ownCard', id: owner.id }, { name: 'Changed' }),
    buildUpdate({ type: 'cardSubmission', id: submissionId }, { state: 'ignored' }),
    buildUpdate(otherNetwork.introSuggestion, { seekNeedId: need.id, offerNeedId: need.id, score: 1 }),
    buildNeedCreation(contact.id),
    buildNeedCreation(otherNetwork.contact.id, { noteId: note.id }),
  ];

  const results = await pushChanges(
    otherUser,
    foreignOperations.map((operation) => buildChange([operation], LATER)),
  );

  expect(results.map((result) => result.rejection?.code)).toEqual(foreignOperations.map(() => 'not_found'));
});

it("keeps the owner's records when another account deletes its own records with the same ids", async () => {
  const otherUser = await server.signIn();
  await pushChange(otherUser, Object.values(network));

  expect(await pushChange(otherUser, [buildDeletion(contact)])).toBeNull();

  expect(await readOwnerState()).toEqual(initialOwnerState);
});
