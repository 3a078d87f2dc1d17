import { yieldToEventLoop } from '@/lib/timeSlicing';
import { buildCreateOperation, buildNeed } from '@/test/builders';
import { createServer, openSignedInPhone } from '@/test/phone';

import { selectIntros } from '../model/intros';
import { matchNeeds } from '../model/matchNeeds';
import { startIntroMatching } from '../model/startIntroMatching';
import { buildDecision, buildPostponement } from '../model/suggestions';
import { buildPerson, DESIGN_OFFER, DESIGN_SEEK, TAX_OFFER, TAX_SEEK } from './pairs';

const UNRELATED_OFFER = { sentence: 'keeps bees', topic: 'beekeeping' };

async function saveAndMatch(phone, ...operations) {
  await phone.save(...operations);
  await phone.store.dispatch(matchNeeds());
}

async function openMatchedPhone({ seeks = [DESIGN_SEEK], offers = [DESIGN_OFFER], server = createServer() } = {}) {
  const phone = await openSignedInPhone(server);
  const seeker = buildPerson({ name: 'Jonas Weber' }, ...seeks);
  const offerer = buildPerson({ name: 'Priya Nair' }, ...offers);
  await saveAndMatch(phone, ...seeker.operations, ...offerer.operations);
  return { phone, seeker, offerer, suggestionId: [seeker.contact.id, offerer.contact.id].sort().join('_') };
}

function listIntros(phone) {
  return selectIntros(phone.store.getState());
}

function buildNeedUpdate(need, fields) {
  return { action: 'update', type: 'need', id: need.id, fields };
}

it('suggests a pair under the id of its sorted contact ids', async () => {
  const { phone, seeker, offerer, suggestionId } = await openMatchedPhone();

  expect(listIntros(phone).map(({ suggestion }) => suggestion)).toMatchObject([
    { id: suggestionId, seekNeedId: seeker.needs[0].id, offerNeedId: offerer.needs[0].id, state: 'new' },
  ]);
});

it('suggests a pair once when the two match in both directions', async () => {
  const { phone } = await openMatchedPhone({ seeks: [DESIGN_SEEK, TAX_OFFER], offers: [DESIGN_OFFER, TAX_SEEK] });

  expect(phone.getRecords().introSuggestion.size).toBe(1);
});

it('creates at most 25 suggestions for one need', async () => {
  const phone = await openSignedInPhone(createServer());
  await saveAndMatch(phone, ...Array.from({ length: 30 }, () => buildPerson({}, TAX_OFFER).operations).flat());

  await saveAndMatch(phone, ...buildPerson({}, TAX_SEEK).operations);

  expect(listIntros(phone)).toHaveLength(25);
});

describe('with 25 suggestions for each of 60 unsynced needs', () => {
  let phone;

  beforeEach(async () => {
    phone = await openSignedInPhone(createServer());
    await saveAndMatch(phone, ...Array.from({ length: 25 }, () => buildPerson({}, TAX_OFFER).operations).flat());
    await saveAndMatch(phone, ...Array.from({ length: 60 }, () => buildPerson({}, TAX_SEEK).operations).flat());
  });

  it('pauses before the suggestions fill the outbox', () => {
    expect(phone.getOutbox().unmatchedNeedIds).toHaveLength(40);
  });

  it('continues after a sync', async () => {
    await phone.sync();

    await phone.store.dispatch(matchNeeds());

    expect(phone.getOutbox().unmatchedNeedIds).toHaveLength(20);
  });
});

it.each(['dismissed', 'introduced'])('leaves a %s pair untouched when a need is saved again', async (state) => {
  const { phone, offerer, suggestionId } = await openMatchedPhone();
  await phone.save(buildDecision(suggestionId, state));
  const decided = phone.getRecords().introSuggestion.get(suggestionId);

  await saveAndMatch(
    phone,
    buildNeedUpdate(offerer.needs[0], { active: false }),
    buildCreateOperation('need', buildNeed({ ...DESIGN_OFFER, contactId: offerer.contact.id })),
  );

  expect(phone.getRecords().introSuggestion.listValues()).toEqual([decided]);
});

it('keeps a dismissal from another phone that matched the same pair', async () => {
  const server = createServer();
  const { phone, offerer, suggestionId } = await openMatchedPhone({ server });
  await phone.sync();
  const otherPhone = await openSignedInPhone(server);
  await otherPhone.save(buildDecision(suggestionId, 'dismissed'));
  await otherPhone.sync();

  await saveAndMatch(phone, buildNeedUpdate(offerer.needs[0], UNRELATED_OFFER));
  await phone.sync();

  expect(phone.getRecords().introSuggestion.get(suggestionId).state).toBe('dismissed');
});

it('hides a suggestion whose edited sentence no longer matches', async () => {
  const { phone, offerer } = await openMatchedPhone();

  await saveAndMatch(phone, buildNeedUpdate(offerer.needs[0], UNRELATED_OFFER));

  expect(listIntros(phone)).toEqual([]);
});

it('shows a suggestion again when its sentence matches again', async () => {
  const { phone, offerer } = await openMatchedPhone();
  await saveAndMatch(phone, buildNeedUpdate(offerer.needs[0], UNRELATED_OFFER));

  await saveAndMatch(phone, buildNeedUpdate(offerer.needs[0], DESIGN_OFFER));

  expect(listIntros(phone)).toHaveLength(1);
});

it.each([
  ['resolved', (need) => buildNeedUpdate(need, { active: false })],
  ['deleted', (need) => ({ action: 'delete', type: 'need', id: need.id })],
  ['edited', (need) => buildNeedUpdate(need, UNRELATED_OFFER)],
])('moves a suggestion to the next best match when its need is %s', async (_description, buildOperation) => {
  const { phone, offerer } = await openMatchedPhone({
    seeks: [DESIGN_SEEK, TAX_SEEK],
    offers: [DESIGN_OFFER, TAX_OFFER],
  });
  const [{ offer }] = listIntros(phone);

  await saveAndMatch(phone, buildOperation(offer));

  expect(listIntros(phone)).toMatchObject([{ offer: { id: offerer.needs.find(({ id }) => id !== offer.id).id } }]);
});

it('keeps a moved suggestion postponed', async () => {
  const { phone, offerer, suggestionId } = await openMatchedPhone();
  await phone.save(buildPostponement(suggestionId, new Date()));
  const newOffer = buildNeed({ ...DESIGN_OFFER, contactId: offerer.contact.id });

  await saveAndMatch(
    phone,
    { action: 'delete', type: 'need', id: offerer.needs[0].id },
    buildCreateOperation('need', newOffer),
  );

  expect(listIntros(phone)).toMatchObject([{ suggestion: { state: 'later', offerNeedId: newOffer.id } }]);
});

it('matches a need again that was edited during matching', async () => {
  const { phone, offerer } = await openMatchedPhone();
  await phone.save(buildNeedUpdate(offerer.needs[0], { sentence: 'does product design' }));
  const { outboxMutex } = phone.store.dispatch((_dispatch, _getState, services) => services);
  const releaseOutbox = await outboxMutex.acquire();
  const editing = phone.save(buildNeedUpdate(offerer.needs[0], UNRELATED_OFFER));
  const matching = phone.store.dispatch(matchNeeds());
  await yieldToEventLoop();

  releaseOutbox();
  await Promise.all([editing, matching]);

  expect(listIntros(phone)).toEqual([]);
});

describe('after a failed write', () => {
  let phone;
  let stopMatching;

  beforeEach(async () => {
    ({ phone } = await openMatchedPhone({ offers: [] }));
    await phone.save(...buildPerson({}, DESIGN_OFFER).operations);
    jest.useFakeTimers();
    // redux-persist logs each failed write.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    phone.controls.isStorageWriteFailing = true;
    stopMatching = startIntroMatching(phone.store);
    await jest.advanceTimersByTimeAsync(1000);
  });

  afterEach(() => {
    stopMatching();
    jest.useRealTimers();
    jest.restoreAllMocks();
  });

  it('does not run again at once', async () => {
    const handleStateChange = jest.fn();
    phone.store.subscribe(handleStateChange);

    await jest.advanceTimersByTimeAsync(5000);

    expect(handleStateChange).not.toHaveBeenCalled();
  });

  it('runs again after a delay', async () => {
    phone.controls.isStorageWriteFailing = false;

    await jest.advanceTimersByTimeAsync(11_000);

    expect(listIntros(phone)).toHaveLength(1);
  });
});
