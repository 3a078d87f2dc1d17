import type { StoredRecord } from '../../src/modules/records/schemas';
import people from './people.json';

interface DemoPerson {
  contact: Partial<StoredRecord<'contact'>> & { name: string };
  /** The first note is the source of the needs. */
  notes: { text: string; ageHours: number }[];
  /** At most one of each kind. */
  needs: Pick<StoredRecord<'need'>, 'kind' | 'sentence' | 'topic'>[];
}

interface DemoTask extends Pick<StoredRecord<'task'>, 'kind' | 'title'> {
  name: string;
  dueInDays: number | null;
}

interface DemoMessage extends Pick<StoredRecord<'message'>, 'role' | 'text'> {
  results?: { name: string; reason: string; quotedRecord: 'note' | 'offer'; matchedWords: string[] }[];
}

export const DEMO_EMAIL = 'mara@example.com';

export const DEMO_CARD = {
  name: 'Mara Lindqvist',
  role: 'Founder',
  company: 'Northlight Studio',
  phone: '+49 30 555 0128',
  email: 'mara@northlight.example',
  website: 'https://northlight.example',
};

export const DEMO_VISITOR = {
  name: 'Noor Haddad',
  email: 'noor@atlasfreight.example',
  phone: null,
  company: 'Atlas Freight',
};

export const DEMO_PEOPLE = people as DemoPerson[];

export const DEMO_SUGGESTIONS = [
  { seekerName: 'Jonas Weber', providerName: 'Priya Nair', score: 1 },
  { seekerName: 'Anders van Dijk', providerName: 'Amélie Brun', score: 0.95 },
  { seekerName: 'Ingrid Solberg', providerName: 'June Okafor', score: 0.9 },
  { seekerName: 'Chiara Conti', providerName: 'Luca Moretti', score: 0.85 },
  { seekerName: 'Mateo Álvarez', providerName: 'Hanna Vogt', score: 0.8 },
  { seekerName: 'Rafael Costa', providerName: 'Katja Lindner', score: 0.75 },
];

export const DEMO_TASKS: DemoTask[] = [
  { name: 'June Okafor', kind: 'send', title: 'Send the pitch deck', dueInDays: -1 },
  { name: 'Tarık Özdemir', kind: 'followUp', title: 'Follow up on the quote', dueInDays: 0 },
  { name: 'Lena Kraus', kind: 'call', title: 'Call Lena', dueInDays: 5 },
  { name: 'Luca Moretti', kind: 'send', title: 'Send the venue list', dueInDays: 16 },
  { name: 'Sam Adeyemi', kind: 'followUp', title: 'Ask about the workshop', dueInDays: null },
];

export const DEMO_MESSAGES: DemoMessage[] = [
  { role: 'user', text: 'Who can help with bookkeeping?' },
  {
    role: 'assistant',
    text: 'Two people you know could help.',
    results: [
      {
        name: 'Lena Kraus',
        reason: 'Tax advisor in Leipzig, and taking new clients.',
        quotedRecord: 'note',
        matchedWords: ['tax', 'advisor'],
      },
      {
        name: 'Sam Adeyemi',
        reason: 'Does the accounts for small companies.',
        quotedRecord: 'offer',
        matchedWords: ['payroll', 'accounting'],
      },
    ],
  },
  { role: 'user', text: 'Do I know a beekeeper?' },
  { role: 'assistant', text: 'Nobody in your contacts matches that.', results: [] },
];

export const DEMO_IMAGE_CONTACT_NAME = 'Lena Kraus';

export const DEMO_IMAGE_SVG = `
<svg xmlns="http://www.w3.org/2000/svg" width="1400" height="800" font-family="serif" fill="#26221c">
  <linearGradient id="paper" x2="1" y2="1"><stop stop-color="#fbf8f1"/><stop offset="1" stop-color="#ebe3d3"/></linearGradient>
  <rect width="1400" height="800" fill="url(#paper)"/>
  <text x="84" y="144" font-size="60" font-weight="bold" letter-spacing="6">KRAUS &amp; PARTNER</text>
  <text x="84" y="228" font-size="44">Steuerberatung</text>
  <text x="84" y="608" font-size="62" font-weight="bold">Lena Kraus</text>
  <text x="84" y="696" font-size="44">+49 341 555 0142 · lena@kraus.example</text>
</svg>`;
