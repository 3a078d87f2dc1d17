/** The entries of `edits` that differ from `record`. An update that carries only these keeps other phones' edits. */
export function pickChangedFields<Fields extends object>(record: Fields, edits: Partial<Fields>): Partial<Fields> {
  const changedEntries = Object.entries(edits).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(record[name as keyof Fields]),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}
