import { resources } from '../resources';

function listPlaceholdersByKey(node, keyPath = '') {
  if (typeof node === 'string') return [[keyPath, [...new Set(node.match(/{{.+?}}/g))].sort()]];
  return Object.entries(node).flatMap(([key, child]) => listPlaceholdersByKey(child, `${keyPath}/${key}`));
}

it.each(Object.keys(resources.en))('has the same keys and placeholders in both languages for %s', (namespace) => {
  const english = Object.fromEntries(listPlaceholdersByKey(resources.en[namespace]));
  const german = Object.fromEntries(listPlaceholdersByKey(resources.de[namespace]));

  expect(german).toEqual(english);
});
