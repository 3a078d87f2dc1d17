export type Metric = { name: string; value: number };

const SIGNIFICANT_DIGIT_COUNT = 4;

export function printMetrics(metrics: readonly Metric[]): void {
  for (const { name, value } of metrics) console.log(`${name} ${Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT))}`);
}
