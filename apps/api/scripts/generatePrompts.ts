import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

import { SYSTEM_PROMPTS } from '../src/modules/ai/provider/prompts/systemPrompts';
import { resolvePackagePath } from '../src/paths';

const outputPath = resolvePackagePath('../mobile/lib/ai/generated/systemPrompts.json');
await mkdir(dirname(outputPath), { recursive: true });
await writeFile(outputPath, `${JSON.stringify(SYSTEM_PROMPTS, null, 2)}\n`);
