import { namesSecret, namesSubject, namesTitle } from './columnNames';
import type { ColumnUse } from './columnUses';
import { isHost, looksLikeSecret } from './secretLooks';
import { shareOf } from './table';

/** A column that holds something, with its first filled cells. */
export interface SampledColumn {
  name: string;
  use: ColumnUse;
  cells: string[];
}

export function isMostlySecrets(cells: string[]): boolean {
  return shareOf(cells, looksLikeSecret) > 0.5;
}

/** A column that tells the rows apart and does not look like secrets, if there is one. */
export function findTitleColumn(columns: SampledColumn[]): SampledColumn | undefined {
  const named = columns.filter(isNamedCandidate);
  const titled = named.find(({ name }) => namesTitle(name));
  if (titled) return titled;

  const most = Math.max(...named.map(distinctCount));
  const best = named.filter((column) => distinctCount(column) >= most * 0.75);
  const unnamed = unnamedCandidates(columns);
  const rows = Math.max(...columns.map(({ cells }) => cells.length));
  const telling = [...best, ...unnamed].find((column) => distinctCount(column) > rows / 2);
  return telling ?? best[0] ?? unnamed.find((column) => column === columns[0]);
}

function isNamedCandidate({ name, use, cells }: SampledColumn): boolean {
  // Addresses stay a field, and an entry without a title is named after its host anyway.
  const isAddresses = use === 'website' && shareOf(cells, (cell) => cell.includes('.')) > 0.5;
  return namesSubject(name) && !isAddresses && !isMostlySecrets(cells);
}

/**
 * Plain words may be passwords. So a column whose name says nothing needs two of three signs: it
 * comes first, it is written as names are, and the secrets are plainly in another column. With
 * no name at all it must be the first column of words, since passwords follow what they are for.
 */
function unnamedCandidates(columns: SampledColumn[]): SampledColumn[] {
  const secretsAt = columns.findIndex(holdsSecrets);
  const firstOfWords = columns.find(({ cells }) => !isMostlySecrets(cells));
  const candidates = leadingColumns(columns, secretsAt).filter((column) => {
    if (column.name === '' && column !== firstOfWords) return false;
    const signs = [column === columns[0], readsAsNames(column), secretsAt !== -1];
    const isFree = column.use === 'hidden' && !isMostlySecrets(column.cells);
    return isFree && signs.filter(Boolean).length >= 2;
  });
  return candidates.some(readsAsNames) ? candidates.filter(readsAsNames) : candidates;
}

/** What follows the secrets is mostly remarks on them, unless the table starts with its secrets. */
function leadingColumns(columns: SampledColumn[], secretsAt: number): SampledColumn[] {
  if (secretsAt > 0) return columns.slice(0, secretsAt);
  return columns.filter((column) => !holdsSecrets(column)).slice(0, 1);
}

function holdsSecrets({ name, use, cells }: SampledColumn): boolean {
  // Neither a link nor a row's number shows where the secrets are.
  const isSecret = (cell: string): boolean => cell.length > 2 && looksLikeSecret(cell);
  return use !== 'website' && (namesSecret(name) || shareOf(cells, isSecret) > 1 / 3);
}

function readsAsNames({ cells }: SampledColumn): boolean {
  return shareOf(cells, (cell) => /^[\p{Lu}\p{Lo}]/u.test(cell) || isHost(cell)) > 0.5;
}

function distinctCount({ cells }: SampledColumn): number {
  return new Set(cells).size;
}
