import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parseBusinessCard } from '@/features/scan/model/parseBusinessCard';
import type { TextLine } from '@/lib/device/textRecognizer';

import type { Metric } from './metric';

const FIELD_NAMES = ['name', 'company', 'role', 'phones', 'emails', 'homeCity'] as const;

type FieldValue = string | string[] | null;

interface CardCase {
  region?: string;
  lines: ({ text: string } & NonNullable<TextLine['frame']>)[];
  expected: Record<(typeof FIELD_NAMES)[number], FieldValue>;
}

/** Letter case and the order of a list do not count. */
function normalizeField(value: FieldValue): string {
  return [value ?? []]
    .flat()
    .map((text) => text.toLowerCase())
    .sort()
    .join('\n');
}

function countCorrectFields({ region, lines, expected }: CardCase): number {
  const card = parseBusinessCard(
    lines.map(({ text, ...frame }) => ({ text, frame })),
    region,
  );
  const actual = { ...card, homeCity: card.city };
  return FIELD_NAMES.filter((name) => normalizeField(actual[name]) === normalizeField(expected[name])).length;
}

export function evaluateBusinessCards(dataDirectory: string): Metric[] {
  const { cases }: { cases: CardCase[] } = JSON.parse(readFileSync(join(dataDirectory, 'business-cards.json'), 'utf8'));
  const correctFieldCount = cases.reduce((sum, cardCase) => sum + countCorrectFields(cardCase), 0);
  return [{ name: 'card_field_accuracy', value: correctFieldCount / (cases.length * FIELD_NAMES.length) }];
}
