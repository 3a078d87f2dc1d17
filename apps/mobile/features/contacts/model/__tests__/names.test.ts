import { filterByNamePrefix } from '../names';

const contacts = [{ name: 'Rémi Müller' }, { name: 'Lena Kraus' }];

it.each(['mue', 'REMI', 'mül ré'])('finds Rémi Müller by the typed prefix %s', (query) => {
  expect(filterByNamePrefix(contacts, query)).toEqual([{ name: 'Rémi Müller' }]);
});
