import { readdirSync } from 'node:fs';

import { expect, it } from 'vitest';

import journal from '../../../migrations/meta/_journal.json';
import { resolvePackagePath } from '../../paths';

it('lists migrations in ascending time, because the migrator skips one older than the last applied', () => {
  const times = journal.entries.map((entry) => entry.when);

  expect(times).toEqual([...new Set(times)].sort((first, second) => first - second));
});

it('lists every SQL file in the journal', () => {
  const fileNames = readdirSync(resolvePackagePath('migrations')).filter((name) => name.endsWith('.sql'));

  expect(fileNames.sort()).toEqual(journal.entries.map((entry) => `${entry.tag}.sql`));
});
