import { ImportError, orDamaged } from '../importError';
import { sourceField, readableLabel, type SourceField } from '../sourceItem';

/**
 * An object of a JSON file. The readers below take a missing value as empty and refuse one of the
 * wrong shape, which could otherwise be lost in silence.
 */
export type Node = Record<string, unknown>;

const MAX_DEPTH = 20;

export function decodeText(bytes: Uint8Array): string {
  // UTF-16 without a byte-order mark passes for UTF-8, with a zero beside each letter.
  if (bytes.includes(0)) throw new ImportError('notUtf8');
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError('notUtf8');
  }
}

export function parseJson(json: string): Node {
  const value: unknown = orDamaged(() => JSON.parse(json));
  if (!isNode(value)) throw new ImportError('unknownFile');
  return value;
}

export function isNode(value: unknown): value is Node {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function node(value: unknown): Node {
  if (value === undefined || value === null) return {};
  if (!isNode(value)) throw new ImportError('damaged');
  return value;
}

export function list(value: unknown): unknown[] {
  if (value === undefined || value === null) return [];
  if (!Array.isArray(value)) throw new ImportError('damaged');
  return value;
}

export function nodes(value: unknown): Node[] {
  return list(value).map(node);
}

export function text(value: unknown): string {
  if (value === undefined || value === null) return '';
  if (typeof value === 'object') throw new ImportError('damaged');
  return String(value);
}

export function fromUnixSeconds(value: unknown): number {
  return Number(text(value)) * 1000;
}

/** Every value inside, labelled by its key. This is how item types that we do not know arrive. */
export function fieldsIn(value: unknown, name = '', depth = 0): SourceField[] {
  if (depth > MAX_DEPTH) throw new ImportError('damaged');
  if (Array.isArray(value)) return value.flatMap((inner) => fieldsIn(inner, name, depth + 1));
  if (isNode(value))
    return Object.keys(value).flatMap((key) => fieldsIn(value[key], key, depth + 1));
  return text(value) === '' ? [] : [sourceField(readableLabel(name), text(value))];
}
