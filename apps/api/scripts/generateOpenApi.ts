import { writeFile } from 'node:fs/promises';

import { buildOpenApiDocument } from '../src/core/openapi';
import { resolvePackagePath } from '../src/paths';
import { routes } from '../src/routes';

const document = buildOpenApiDocument(routes.map((route) => route.contract));
await writeFile(resolvePackagePath('openapi.json'), `${JSON.stringify(document, null, 2)}\n`);
