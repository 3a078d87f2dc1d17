import type { ExtractCaptureOutput, TaskKind } from '../apps/api/src/modules/ai/schemas';
import type { Metric } from './metric';

export interface ExpectedFields {
  name: string | null;
  company: string | null;
  role: string | null;
  seekKeywords: string[];
  offerKeywords: string[];
  homeCity: string | null;
  familyLocation: string | null;
  birthday: { month: number; day: number; year: number | null } | null;
  task: { kind: TaskKind; dueDate: string | null } | null;
}

export interface ExtractionResult {
  expected: ExpectedFields;
  output: ExtractCaptureOutput;
}

/** Whether each extracted item is correct, and whether each expected item was found. */
interface Outcomes {
  extracted: boolean[];
  expected: boolean[];
}

function computeShare(outcomes: boolean[]): number {
  return outcomes.length === 0 ? 1 : outcomes.filter(Boolean).length / outcomes.length;
}

function computeF1(outcomes: Outcomes[]): number {
  const precision = computeShare(outcomes.flatMap(({ extracted }) => extracted));
  const recall = computeShare(outcomes.flatMap(({ expected }) => expected));
  return precision + recall === 0 ? 0 : (2 * precision * recall) / (precision + recall);
}

function isSameText(first: string | null | undefined, second: string | null | undefined): boolean {
  return first?.toLowerCase() === second?.toLowerCase();
}

function hasKeyword(sentence: string, keywords: string[]): boolean {
  return keywords.some((keyword) => sentence.toLowerCase().includes(keyword.toLowerCase()));
}

function compareNeeds(sentences: string[], keywords: string[], otherKeywords: string[]): Outcomes {
  const correct = sentences.filter(
    (sentence) => hasKeyword(sentence, keywords) && !hasKeyword(sentence, otherKeywords),
  );
  return {
    extracted: sentences.map((sentence) => correct.includes(sentence)),
    expected: keywords.map((keyword) => correct.some((sentence) => hasKeyword(sentence, [keyword]))),
  };
}

function formatBirthday(birthday?: { month: number; day: number; year?: number | null } | null): string | undefined {
  return birthday ? [birthday.year, birthday.month, birthday.day].join('-') : undefined;
}

function compareFacts({ expected, output }: ExtractionResult): Outcomes[] {
  const pairs = [
    [expected.company, output.person.company],
    [expected.role, output.person.role],
    [expected.homeCity, output.facts.homeCity],
    [expected.familyLocation, output.facts.familyLocation],
    [formatBirthday(expected.birthday), formatBirthday(output.facts.birthday)],
  ];
  return pairs.map(([expectedValue, extractedValue]) => {
    const isCorrect = isSameText(expectedValue, extractedValue);
    return { extracted: extractedValue ? [isCorrect] : [], expected: expectedValue ? [isCorrect] : [] };
  });
}

function isTaskCorrect({ expected, output }: ExtractionResult): boolean {
  return expected.task?.kind === output.task?.kind && expected.task?.dueDate === (output.task?.dueAt ?? null);
}

export function scoreExtraction(results: ExtractionResult[]): Metric[] {
  const names = results.map(({ expected, output }) => isSameText(expected.name, output.person.name));
  const needs = results.flatMap(({ expected, output }) => [
    compareNeeds(output.seeks, expected.seekKeywords, expected.offerKeywords),
    compareNeeds(output.offers, expected.offerKeywords, expected.seekKeywords),
  ]);
  const tasks = results.filter(({ expected, output }) => expected.task || output.task).map(isTaskCorrect);

  return [
    { name: 'extraction_name_accuracy', value: computeShare(names) },
    { name: 'extraction_need_f1', value: computeF1(needs) },
    { name: 'extraction_fact_f1', value: computeF1(results.flatMap(compareFacts)) },
    { name: 'extraction_task_accuracy', value: computeShare(tasks) },
  ];
}
