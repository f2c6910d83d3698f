// Reads records straight from a SQLite file's pages, as https://sqlite.org/fileformat2.html lays
// them out. SQLite itself cannot reach a sound page once a page above it is damaged.
import type { SqlValue } from '../../services/storage';

/** SQLite's default, which the app never changes. The header that states it may be gone. */
export const PAGE_BYTES = 4096;

interface PageKind {
  headerBytes: number;
  hasChildPointer?: boolean;
  hasRowId?: boolean;
  /** A longer record goes on in overflow pages. */
  maxLocalBytes: number;
}

const MIN_LOCAL_BYTES = 489;
const POINTER_BYTES = 4;

/** By a page's first byte. No other kind of page holds records. */
const PAGE_KINDS: Record<number, PageKind> = {
  // The leaves of a table.
  13: { headerBytes: 8, hasRowId: true, maxLocalBytes: 4061 },
  // The leaves of an index, and its inner pages.
  10: { headerBytes: 8, maxLocalBytes: 1002 },
  2: { headerBytes: 12, hasChildPointer: true, maxLocalBytes: 1002 },
};

/** The size of an integer, by its serial type. */
const INTEGER_BYTES = [0, 1, 2, 3, 4, 6, 8];

export interface SqliteRecord {
  /** Null in an index. */
  rowId: number | null;
  values: SqlValue[];
}

/** The records on one page, counted from 1. A record that cannot be read is left out. */
export function recordsOnPage(file: Uint8Array, number: number): SqliteRecord[] {
  const page = pageOf(file, number);
  const kind = PAGE_KINDS[page[0] ?? 0];
  if (!kind) return [];
  const offsets = orNothing(() => cellOffsets(page, kind));
  return offsets.flatMap((offset) =>
    orNothing(() => [readCell(file, page.subarray(offset), kind)]),
  );
}

function pageOf(file: Uint8Array, number: number): Uint8Array {
  return file.subarray((number - 1) * PAGE_BYTES, number * PAGE_BYTES);
}

function cellOffsets(page: Uint8Array, { headerBytes }: PageKind): number[] {
  const length = new Reader(page.subarray(3)).integer(2);
  const offsets = new Reader(page.subarray(headerBytes));
  return Array.from({ length }, () => offsets.integer(2));
}

function readCell(file: Uint8Array, bytes: Uint8Array, kind: PageKind): SqliteRecord {
  const cell = new Reader(bytes);
  if (kind.hasChildPointer) cell.bytes(POINTER_BYTES);
  const size = cell.varint();
  const rowId = kind.hasRowId ? cell.varint() : null;
  if (size > file.length) throw new RangeError('The record is larger than its file');

  const record = new Uint8Array(size);
  let filled = localBytes(size, kind);
  record.set(cell.bytes(filled));
  let nextPage = filled < size ? cell.integer(POINTER_BYTES) : 0;
  while (filled < size) {
    const overflow = new Reader(pageOf(file, nextPage));
    nextPage = overflow.integer(POINTER_BYTES);
    const part = overflow.bytes(Math.min(size - filled, PAGE_BYTES - POINTER_BYTES));
    record.set(part, filled);
    filled += part.length;
  }
  return { rowId, values: valuesOf(record) };
}

/** How much of a record stands on its own page. */
function localBytes(size: number, { maxLocalBytes }: PageKind): number {
  if (size <= maxLocalBytes) return size;
  const remainder = MIN_LOCAL_BYTES + ((size - MIN_LOCAL_BYTES) % (PAGE_BYTES - POINTER_BYTES));
  return remainder <= maxLocalBytes ? remainder : MIN_LOCAL_BYTES;
}

/** A record is the size of its header, a serial type for each value, and then the values. */
function valuesOf(record: Uint8Array): SqlValue[] {
  const header = new Reader(record);
  const headerBytes = header.varint();
  const body = new Reader(record.subarray(headerBytes));
  const values: SqlValue[] = [];
  while (header.position < headerBytes) values.push(readValue(body, header.varint()));
  return values;
}

/** The app stores no fractions and no negative numbers. */
function readValue(body: Reader, serialType: number): SqlValue {
  if (serialType === 0) return null;
  if (serialType === 8) return 0;
  if (serialType === 9) return 1;
  const integerBytes = INTEGER_BYTES[serialType];
  if (integerBytes) return body.integer(integerBytes);

  const bytes = body.bytes(Math.floor((serialType - 12) / 2));
  return serialType % 2 === 0 ? bytes.slice() : new TextDecoder().decode(bytes);
}

function orNothing<Item>(read: () => Item[]): Item[] {
  try {
    return read();
  } catch {
    return [];
  }
}

class Reader {
  position = 0;

  constructor(private readonly source: Uint8Array) {}

  bytes(count: number): Uint8Array {
    const bytes = this.source.subarray(this.position, this.position + count);
    if (bytes.length !== count) throw new RangeError('The bytes end too soon');
    this.position += count;
    return bytes;
  }

  integer(byteCount: number): number {
    return this.bytes(byteCount).reduce((value, byte) => value * 256 + byte, 0);
  }

  /** Seven bits a byte, for as long as the byte's top bit is set. */
  varint(): number {
    let value = 0;
    for (;;) {
      const byte = this.integer(1);
      value = value * 128 + (byte % 128);
      if (byte < 128) return value;
    }
  }
}
