import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const GENERATED_DIRECTORIES = ['apps/mobile/lib/api/generated', 'apps/mobile/lib/ai/generated'];

function readGeneratedFiles(): Map<string, string> {
  const paths = GENERATED_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory).map((name) => join(directory, name)),
  );
  return new Map(['apps/api/openapi.json', ...paths].map((path) => [path, readFileSync(path, 'utf8')]));
}

const previousFiles = readGeneratedFiles();
execSync('npm run generate', { stdio: ['ignore', 'ignore', 'inherit'] });
const stalePaths = [...readGeneratedFiles()]
  .filter(([path, text]) => previousFiles.get(path) !== text)
  .map(([path]) => path);

if (stalePaths.length > 0) {
  console.error(`These generated files were stale and are now current. Commit them:\n${stalePaths.join('\n')}`);
  process.exitCode = 1;
}
