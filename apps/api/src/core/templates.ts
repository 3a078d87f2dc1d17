import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import Handlebars from 'handlebars';

import { resolvePackagePath } from '../paths';

const TEMPLATE_DIRECTORY = resolvePackagePath('assets/templates');
const PARTIAL_DIRECTORY = path.join(TEMPLATE_DIRECTORY, 'partials');

const handlebars = Handlebars.create();
for (const fileName of readdirSync(PARTIAL_DIRECTORY)) {
  handlebars.registerPartial(path.parse(fileName).name, readFileSync(path.join(PARTIAL_DIRECTORY, fileName), 'utf8'));
}

/** Compiles `assets/templates/<name>.hbs`. The result escapes every value as HTML. */
export function loadTemplate(name: string): (context: object) => string {
  return handlebars.compile(readFileSync(path.join(TEMPLATE_DIRECTORY, `${name}.hbs`), 'utf8'));
}
