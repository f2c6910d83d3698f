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

/** These come inside @zxcvbn-ts/language-common and pdfjs-dist, under terms of their own. */
const ENCLOSED = [
  {
    names: 'EFF Long Wordlist (eff.org/dice)',
    licence: 'CC BY',
    copyright: 'Copyright (c) 2016 Electronic Frontier Foundation',
  },
  {
    names: 'Adobe CMaps',
    licence: 'BSD-3-Clause',
    copyright: 'Copyright 1990-2009 Adobe Systems Incorporated',
  },
  { names: 'PDFium', licence: 'BSD-3-Clause', copyright: 'Copyright 2014 PDFium Authors' },
  {
    names: 'OpenJPEG',
    licence: 'BSD-2-Clause',
    copyright: 'Copyright (c) 2002-2014, Universite catholique de Louvain (UCL), Belgium',
  },
];

/** The app's runtime dependencies, fonts included. Those with the same terms share an item. */
export function listLicences(): ({ names: string } & Terms)[] {
  const groups = groupBy(Object.keys(dependencies), (name) => JSON.stringify(termsOf(name)));
  const packages = Array.from(groups, ([terms, names]) => ({
    names: names.join(', '),
    ...JSON.parse(terms),
  }));
  return [...packages, ...ENCLOSED];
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
