import { existsSync } from 'node:fs';

import { evaluateBusinessCards } from './businessCards';
import { evaluateExtraction } from './extraction';
import { evaluateIntros } from './intros';
import { printMetrics, type Metric } from './metric';
import { readNetwork } from './network';
import { evaluateSearch } from './search';

type Evaluation = (dataDirectory: string) => Metric[] | Promise<Metric[]>;

const EVALUATIONS: readonly Evaluation[] = [
  (dataDirectory) => evaluateIntros(readNetwork(dataDirectory)),
  (dataDirectory) => evaluateSearch(readNetwork(dataDirectory)),
  evaluateExtraction,
  evaluateBusinessCards,
];

async function runEvaluations(dataDirectory: string | undefined): Promise<void> {
  if (dataDirectory === undefined || !existsSync(dataDirectory)) {
    console.error(`data_directory must be an existing directory, received ${dataDirectory ?? 'nothing'}`);
    console.error('Usage: npm run evaluate -- <data_directory>');
    process.exitCode = 1;
    return;
  }
  for (const evaluate of EVALUATIONS) printMetrics(await evaluate(dataDirectory));
}

void runEvaluations(process.argv[2]);
