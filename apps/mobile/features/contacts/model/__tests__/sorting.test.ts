import fc from 'fast-check';

import { buildContact, buildCreateOperation } from '@/test/builders';
import { createServer, openSignedInPhone } from '@/test/phone';

import { mergeSortedContacts, sortContacts } from '../alphabet';
import { buildSections } from '../sections';
import { selectSortedContacts } from '../selectors';

function buildContacts(names) {
  return names.map((name) => buildContact({ name }));
}

function listSectionItems(names) {
  return buildSections(sortContacts(buildContacts(names))).items.map((item) => item.name ?? item);
}

it('sorts names with diacritics under their base letters', () => {
  expect(listSectionItems(['Zoe', 'Ömer', 'Łucja', 'Otto', 'Maja']).join(' ')).toBe('L Łucja M Maja O Ömer Otto Z Zoe');
});

it('lists names that start with no Latin letter last, under #', () => {
  expect(listSectionItems(['李明', '3M', 'zoe'])).toEqual(['Z', 'zoe', '#', '3M', '李明']);
});

it('ignores leading punctuation', () => {
  expect(listSectionItems(['“Bo” Chen'])).toEqual(['B', '“Bo” Chen']);
});

it('merges two sorted lists into the order of a full sort', () => {
  const contactLists = fc.array(fc.string({ unit: 'grapheme' })).map(buildContacts);

  fc.assert(
    fc.property(contactLists, contactLists, (first, second) => {
      expect(mergeSortedContacts(sortContacts(first), sortContacts(second))).toEqual(
        sortContacts([...first, ...second]),
      );
    }),
    { seed: 1, numRuns: 50 },
  );
});

it('keeps the order current after a rename and a deletion', async () => {
  const [anna, ben, cleo] = buildContacts(['Anna', 'Ben', 'Cleo']);
  const phone = await openSignedInPhone(createServer());
  await phone.save(...[anna, ben, cleo].map((contact) => buildCreateOperation('contact', contact)));
  selectSortedContacts(phone.store.getState());

  await phone.save(
    { action: 'update', type: 'contact', id: anna.id, fields: { name: 'Zoe' } },
    { action: 'delete', type: 'contact', id: ben.id },
  );

  expect(selectSortedContacts(phone.store.getState()).map(({ name }) => name)).toEqual(['Cleo', 'Zoe']);
});
