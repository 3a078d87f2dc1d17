import { buildNeed } from '@/test/builders';

import { deriveTopic, getTopicLabel } from '../topics';
import { buildSentenceNeed } from './network';

it.each([
  ['sucht eine Steuerberaterin', 'tax advice'],
  ['is looking for a designer', 'design'],
  ['her son stutters', 'speech therapy'],
  ['wants a piano teacher', 'piano lessons'],
  ['needs her boat repaired', 'repair of boats'],
  ['is looking for help with kintsugi', 'kintsugi'],
  ['?!', 'working together'],
])('derives the topic of "%s" as "%s"', (sentence, expected) => {
  expect(deriveTopic(sentence, 'seek')).toBe(expected);
});

it('labels a need in German', () => {
  expect(getTopicLabel(buildSentenceNeed('seek', 'needs a tax advisor'), 'de')).toBe('Steuerberatung');
});

it('labels a need outside the taxonomy with its topic', () => {
  const need = buildNeed({ kind: 'seek', sentence: 'dropped her late aunt’s bowl', topic: 'kintsugi repair' });

  expect(getTopicLabel(need, 'en')).toBe('kintsugi repair');
});

it('keeps the words of a private sentence out of a label that has a topic', () => {
  const need = buildNeed({ kind: 'seek', sentence: 'hat nach dem Wutausbruch Scherben daheim', topic: 'kintsugi' });

  expect(getTopicLabel(need, 'de')).toBe('kintsugi');
});
