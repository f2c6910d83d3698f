import { mkdirSync, writeFileSync } from 'node:fs';

import { buildPage } from './sandboxPages';

const FOLDER = 'assets/pages';

mkdirSync(FOLDER, { recursive: true });
for (const name of ['pdf', 'stamp'] as const) {
  writeFileSync(`${FOLDER}/${name}.html`, buildPage(name));
}
