import { checkMarkCount } from './markCount';
import { ImportError } from '../importError';
import { sourceField, readableLabel, type SourceField } from '../sourceItem';

/**
 * An object of a JSON file. The readers below take a missing value as empty and refuse one of the
 * wrong shape, which could otherwise be lost in silence.
 */
export type Node = Record<string, unknown>;

const MAX_DEPTH = 20;
/** 25 objects and 80 values for each of the most items that a file may hold. */
const MAX_OBJECTS = 1_250_000;
const MAX_VALUES = 4_000_000;

/** Undefined for a text that is not JSON. */
export function jsonIn(json: string): unknown {
  checkMarkCount(json, '{[', MAX_OBJECTS);
  checkMarkCount(json, ',', MAX_VALUES);
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

export function parseJson(json: string): Node {
  const value = jsonIn(json);
  if (value === undefined) throw new ImportError('damaged');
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

/** Every value inside, labelled by its key. This is how item types that we do not know arrive. */
export function fieldsIn(value: unknown, name = '', depth = 0): SourceField[] {
  if (depth > MAX_DEPTH) throw new ImportError('damaged');
  if (Array.isArray(value)) return value.flatMap((inner) => fieldsIn(inner, name, depth + 1));
  if (isNode(value))
    return Object.keys(value).flatMap((key) => fieldsIn(value[key], key, depth + 1));
  return text(value) === '' ? [] : [sourceField(readableLabel(name), text(value))];
}
