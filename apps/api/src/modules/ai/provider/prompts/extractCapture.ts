import { type ExtractCaptureOutput, extractCaptureOutputSchema } from '../../schemas';
import type { Prompt } from './prompt';

export const extractCapturePrompt: Prompt<ExtractCaptureOutput> = {
  task: 'The user wrote or dictated a note about a person they met. Extract what `text` says about that one person.',
  rules: [
    'person.name has no honorifics and is capitalized. It is null when the text names nobody. Whoever made the introduction is not the person.',
    'seeks holds what the person is looking for, and offers what they can do for others, one thing per entry. Copy each entry from `text` character for character, in its own language.',
    'A profession that others could use is also an offer. A position such as CEO or head of sales is only the role.',
    "A negated need, a need that is already met and the user's own need are not seeks.",
    'topics gives each seek and offer a short English phrase as a business directory would list it, such as "speech therapy".',
    'facts.homeCity is where the person lives or works. The location of the meeting is not a home city.',
    'task is something that the user has to do. Its title is a short instruction in the language of the text. Resolve dueAt against `captureDate`, which is the date in `timeZone`.',
    'Omit every field that the text does not state. Never guess.',
  ],
  outputSchema: extractCaptureOutputSchema,
  examples: [
    {
      input: {
        text: 'Met Dr. Nora Quist at the fair in Oslo, speech therapist, looking for practice rooms in Bergen. Call her on Friday.',
        captureDate: 'Tuesday, March 3, 2026',
        timeZone: 'Europe/Oslo',
        locale: 'en',
      },
      output: {
        person: { name: 'Nora Quist', role: 'speech therapist' },
        seeks: ['looking for practice rooms in Bergen'],
        offers: ['speech therapist'],
        topics: [
          { sentence: 'looking for practice rooms in Bergen', topic: 'medical practice space' },
          { sentence: 'speech therapist', topic: 'speech therapy' },
        ],
        facts: {},
        task: { kind: 'call', title: 'Call Nora', dueAt: '2026-03-06' },
      },
    },
    {
      input: {
        text: 'äh über jana hab ich emil roth getroffen chef von nordholz sucht keine fahrer mehr aber einen steuerberater wohnt in kiel geburtstag am dritten mai',
        captureDate: 'Monday, June 1, 2026',
        timeZone: 'Europe/Berlin',
        locale: 'de',
      },
      output: {
        person: { name: 'Emil Roth', company: 'Nordholz', role: 'Chef' },
        seeks: ['einen steuerberater'],
        offers: [],
        topics: [{ sentence: 'einen steuerberater', topic: 'tax advice' }],
        facts: { homeCity: 'Kiel', birthday: { month: 5, day: 3 } },
      },
    },
  ],
};
