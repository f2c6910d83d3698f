import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';

import type { Library } from './libraries';
import { toParagraphs } from './paragraphs';

/** Two files, so that the list opens without the texts. */
const LIBRARIES_FILE = 'src/components/licences/libraries.json';
const TEXTS_FILE = 'src/components/licences/texts.json';

/** What the Licences screen shows. A text's ID is its hash, so equal texts are stored once. */
export interface Catalogue {
  libraries: { name: string; licence: string; textIds: string[] }[];
  texts: Record<string, string[]>;
}

export function toCatalogue(libraries: Library[]): Catalogue {
  const allTexts = libraries.flatMap(({ texts }) => texts);
  return {
    libraries: libraries.map(({ name, licence, texts }) => ({
      name,
      licence,
      textIds: [...new Set(texts.map(idOf))],
    })),
    texts: Object.fromEntries(allTexts.map((text) => [idOf(text), toParagraphs(text)])),
  };
}

function idOf(text: string): string {
  return createHash('sha256').update(toParagraphs(text).join('\n')).digest('hex').slice(0, 8);
}

export function checkLicences(shipped: Library[], written: Catalogue): string[] {
  return shipped.flatMap(({ name, texts }) => {
    if (texts.length === 0) {
      return `${name} has no licence file. Add its notice to scripts/licences/enclosed.ts.`;
    }
    const shown = written.libraries.find((library) => library.name === name)?.textIds ?? [];
    const isShown = texts.map(idOf).every((id) => shown.includes(id) && id in written.texts);
    return isShown ? [] : `The app lacks the licence of ${name}. Run "npm run licences".`;
  });
}

export function readCatalogue(): Catalogue {
  const { libraries } = JSON.parse(readFileSync(LIBRARIES_FILE, 'utf8'));
  const { texts } = JSON.parse(readFileSync(TEXTS_FILE, 'utf8'));
  return { libraries, texts };
}

export function writeCatalogue({ libraries, texts }: Catalogue): void {
  writeFileSync(LIBRARIES_FILE, JSON.stringify({ libraries }));
  writeFileSync(TEXTS_FILE, JSON.stringify({ texts }));
}
