import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { dependencies } from '../package.json';
import { groupBy } from '../src/lib/groupBy';

const COPYRIGHT_LINE = /Copyright (\(c\)|©|\d).*/g;

interface Terms {
  licence: string;
  /** Empty for a package that ships no licence file. */
  copyright: string;
}

/** The app's runtime dependencies, fonts included. Those with the same terms share an item. */
export function listLicences(): ({ names: string } & Terms)[] {
  const groups = groupBy(Object.keys(dependencies), (name) => JSON.stringify(termsOf(name)));
  return Array.from(groups, ([terms, names]) => ({
    names: names.join(', '),
    ...JSON.parse(terms),
  }));
}

function termsOf(name: string): Terms {
  const folder = join('node_modules', name);
  const read = (file: string): string => readFileSync(join(folder, file), 'utf8');
  const copyrights = readdirSync(folder)
    .filter((file) => /^licen[cs]e/i.test(file))
    .sort()
    .flatMap((file) => read(file).match(COPYRIGHT_LINE) ?? []);
  return { licence: JSON.parse(read('package.json')).license, copyright: copyrights.join('\n') };
}
