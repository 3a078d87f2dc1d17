import { buildEntry, buildIndex } from './network';

function findMatches(seek, offer, offerFields = {}) {
  const seeker = buildEntry({ name: 'Seeker', seeks: [seek] });
  const index = buildIndex([seeker, buildEntry({ name: 'Provider', offers: [offer], ...offerFields })]);
  return index.findNeedMatches(seeker.needs[0].id, 25);
}

it.each([
  ['the same concept', 'is looking for a designer', 'offers design'],
  ['a speciality of a broad seek', 'needs a lawyer', 'divorce lawyer'],
  ['an equivalent concept', 'needs help with her bookkeeping', 'tax advisor'],
  ['two languages', 'sucht eine Steuerberaterin', 'does tax returns for freelancers'],
  ['a German compound', 'wants piano lessons', 'gibt Klavierunterricht'],
  ['a described problem', 'her kitchen tap keeps dripping', 'plumber'],
  ['a phrase in another order', 'needs a photographer for her wedding', 'wedding photographer'],
  ['a subject after its purpose', 'braucht für ihren Podcast einen Komponisten', 'composes jingles'],
  ['a language to learn', 'will Spanisch lernen', 'teaches Spanish'],
  ['a subject outside the taxonomy', 'wants a kintsugi course', 'teaches kintsugi'],
  ['the speciality that the background points to', 'needs a lawyer because an employee is suing', 'employment lawyer'],
  ['an offer that names two symptoms', 'needs an exterminator', 'deals with wasps and moths'],
])('matches %s', (_, seek, offer) => {
  expect(findMatches(seek, offer)).toHaveLength(1);
});

it.each([
  ['another service for the same object', 'wants a piano teacher', 'tunes and repairs pianos'],
  ['another speciality', 'needs a divorce lawyer', 'patent attorney'],
  ['a speciality outside the taxonomy', 'needs a sports lawyer', 'employment lawyer'],
  ['the audience of an offer', 'needs a tax advisor', 'builds websites for tax advisors'],
  ['a tool for the job', 'needs a bookkeeper', 'sells a bookkeeping tool'],
  ['the background of a seek', 'wants a pitch deck before meeting investors', 'angel investor'],
  ['another language', 'needs a Japanese translator', 'translates into French'],
  ['another city for a local service', 'needs a flat in Munich', 'rents out a flat in Köln'],
  ['another country', 'wants a holiday house in Denmark', 'rents out a holiday house in Spain'],
  ['generic words alone', 'needs help with a small project', 'helps with small projects'],
  ['a speciality that the background excludes', 'needs a lawyer because an employee is suing', 'patent attorney'],
  ["the seeker's own business", 'wants more visibility for her law firm', 'lawyer'],
  ['the field of a sought job', 'is looking for a marketing job', 'marketing consultant'],
  ['a symptom of two unrelated concepts', 'is struggling since her husband died', 'undertaker'],
  ['a teacher for a defective object', 'has a guitar with a cracked neck', 'gives guitar lessons'],
  ['a service that the seek of an object does not ask for', 'would love a boat', 'stores boats over winter'],
])('does not match %s', (_, seek, offer) => {
  expect(findMatches(seek, offer)).toEqual([]);
});

it('locates a local offer in the home city of its contact', () => {
  expect(findMatches('needs a dentist in Leipzig', 'dentist', { homeCity: 'Hamburg' })).toEqual([]);
});

it('reads a vague offer as the role of its contact', () => {
  expect(findMatches('needs a midwife', 'is available from April', { role: 'Hebamme' })).toHaveLength(1);
});

it('matches by topic when the sentences name no subject', () => {
  const seeker = buildEntry({ name: 'Seeker', seeks: ['cannot face that pile any longer'] });
  seeker.needs[0].topic = 'bookkeeping';
  const index = buildIndex([seeker, buildEntry({ name: 'Provider', offers: ['Buchhalterin'] })]);

  expect(index.findNeedMatches(seeker.needs[0].id, 25)).toHaveLength(1);
});

it('gives the same match from the seek and from the offer', () => {
  const seeker = buildEntry({ name: 'Seeker', seeks: ['needs a designer'] });
  const provider = buildEntry({ name: 'Provider', offers: ['UX designer'] });
  const index = buildIndex([seeker, provider]);
  const [seekNeedId, offerNeedId] = [seeker.needs[0].id, provider.needs[0].id];
  const expected = [{ seekNeedId, offerNeedId, seekContactId: 'Seeker', offerContactId: 'Provider', score: 0.85 }];

  expect([index.findNeedMatches(seekNeedId, 25), index.findNeedMatches(offerNeedId, 25)]).toEqual([expected, expected]);
});

it('never matches a contact with itself', () => {
  const entry = buildEntry({ name: 'Both', seeks: ['needs a designer'], offers: ['designer'] });

  expect(buildIndex([entry]).findNeedMatches(entry.needs[0].id, 25)).toEqual([]);
});

it('stops matching an offer that was resolved', () => {
  const seeker = buildEntry({ name: 'Seeker', seeks: ['needs a designer'] });
  const provider = buildEntry({ name: 'Provider', offers: ['designer'] });
  const index = buildIndex([seeker, provider, { ...provider, needs: [{ ...provider.needs[0], active: false }] }]);

  expect(index.findNeedMatches(seeker.needs[0].id, 25)).toEqual([]);
});

it('returns the best contacts up to the limit, each once', () => {
  const seeker = buildEntry({ name: 'Seeker', seeks: ['needs a designer'] });
  const index = buildIndex([
    seeker,
    buildEntry({ name: 'Specialist', offers: ['UX designer'] }),
    buildEntry({ name: 'Generalist', offers: ['designer', 'graphic designer'] }),
    buildEntry({ name: 'Second generalist', offers: ['offers design'] }),
  ]);

  const matches = index.findNeedMatches(seeker.needs[0].id, 2);

  expect(matches.map((match) => match.offerContactId)).toEqual(['Generalist', 'Second generalist']);
});
