import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { AiRoute } from '../apps/api/src/modules/ai/aiRoute';
import { createAiChain } from '../apps/api/src/modules/ai/chain';
import type { ExtractCaptureInput, ExtractCaptureOutput } from '../apps/api/src/modules/ai/schemas';
import { type ExpectedFields, type ExtractionResult, scoreExtraction } from './extractionScore';
import type { Metric } from './metric';

interface CaptureData {
  referenceTime: string;
  timeZone: string;
  cases: { text: string; locale: ExtractCaptureInput['locale']; expected: ExpectedFields }[];
}

/** A failed request is scored as an extraction that found nothing. */
const EMPTY_OUTPUT: ExtractCaptureOutput = { person: { name: null }, seeks: [], offers: [], facts: {} };

async function evaluateRoute(route: AiRoute, { referenceTime, timeZone, cases }: CaptureData): Promise<Metric[]> {
  const capturedAt = new Date(referenceTime).toISOString();
  const results: ExtractionResult[] = [];
  for (const { text, locale, expected } of cases) {
    const output = await route.extractCapture?.({ text, capturedAt, timeZone, locale }).catch((error: unknown) => {
      console.error(`The ${route.name} route failed on "${text}": ${String(error)}`);
    });
    results.push({ expected, output: output ?? EMPTY_OUTPUT });
  }

  const suffix = route.name === 'builtIn' ? '' : `_${route.name}`;
  return scoreExtraction(results).map(({ name, value }) => ({ name: name + suffix, value }));
}

/** Evaluates the built-in route, and each provider whose environment variables are set. */
export async function evaluateExtraction(dataDirectory: string): Promise<Metric[]> {
  const data = JSON.parse(await readFile(join(dataDirectory, 'captures.json'), 'utf8')) as CaptureData;
  const metrics = await Promise.all(createAiChain(process.env).map((route) => evaluateRoute(route, data)));
  return metrics.reverse().flat();
}
