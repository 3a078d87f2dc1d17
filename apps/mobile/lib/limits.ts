/** The field limits match the server's. */
export const LIMITS = {
  textLength: 10_000,
  lineLength: 300,
  contactListLength: 50,
  changesPerBatch: 500,
  operationsPerChange: 500,
  /** AsyncStorage on Android cannot read a value above about 2 MB. */
  outboxBytes: 1_500_000,
} as const;
