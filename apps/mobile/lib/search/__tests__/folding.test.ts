import { foldText, getNameKey } from '../folding';

it.each([
  ['Łucja', 'lucja'],
  ['Ömer', 'omer'],
  ['Re\u0301mi', 'remi'],
  ['İpek', 'ipek'],
])('folds %s to %s', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

it.each([
  ['remi', 'Rémi'],
  ['mueller', 'Müller'],
  ['muller', 'Müller'],
  ['weiss', 'Weiß'],
  ['soren', 'Søren'],
  ['  lena   KRAUS ', 'Lena Kraus'],
])('gives %s the name key of %s', (typed, name) => {
  expect(getNameKey(typed)).toBe(getNameKey(name));
});

it('keeps Bauer and Baur apart', () => {
  expect(getNameKey('Bauer')).not.toBe(getNameKey('Baur'));
});
