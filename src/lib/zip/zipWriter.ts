import { concatBytes, utf8ToBytes } from '@noble/ciphers/utils.js';

import { crc32 } from './crc32';
import { uint16, uint32 } from './fields';
import {
  CENTRAL_HEADER,
  END,
  FLAGS,
  LOCAL_HEADER,
  MAX_UINT16,
  MAX_UINT32,
  METHODS,
  ZipError,
} from './format';
import { forEachInSlices } from '../slices';

/** 2.0, which every reader knows. */
const VERSION = 20;
const FIRST_YEAR = 1980;

/** Hands an entry's bytes to `take`, a piece at a time. False when it cannot give all of them. */
export type ZipContent = (take: (piece: Uint8Array) => unknown) => Promise<boolean>;

/** Writes stored entries. Past 4 GiB or 65,534 entries it throws a `ZipError`. */
export interface ZipWriter {
  /**
   * Goes through the content twice, so that its size and CRC can stand before it. Readers that
   * stream need them there, and so does salvaging a ZIP that was cut off. Content that is not
   * whole the first time is left out, and gives false.
   */
  add(name: string, content: ZipContent): Promise<boolean>;
  finish(): Promise<void>;
}

interface Measures {
  size: number;
  crc: number;
}

export function createZipWriter(
  append: (bytes: Uint8Array) => Promise<void>,
  time: Date,
): ZipWriter {
  const centralHeaders: Uint8Array[] = [];
  let written = 0;

  async function write(bytes: Uint8Array): Promise<void> {
    written += bytes.length;
    const fits = written < MAX_UINT32 && centralHeaders.length < MAX_UINT16;
    if (!fits) throw new ZipError('tooLarge');
    await append(bytes);
  }

  async function add(text: string, content: ZipContent): Promise<boolean> {
    const measures = await measure(content);
    if (!measures) return false;
    const name = utf8ToBytes(text);
    const shared = sharedFields(name, measures, time);
    centralHeaders.push(centralHeader(name, shared, written));
    await write(concatBytes(uint32(LOCAL_HEADER.signature), shared, name));
    if (!(await content(write))) throw new ZipError('damaged');
    return true;
  }

  async function finish(): Promise<void> {
    const offset = written;
    await forEachInSlices(centralHeaders, write);
    await write(endRecord(centralHeaders.length, written - offset, offset));
  }

  return { add, finish };
}

async function measure(content: ZipContent): Promise<Measures | null> {
  const measures = { size: 0, crc: 0 };
  const isWhole = await content((piece) => {
    measures.size += piece.length;
    measures.crc = crc32(piece, measures.crc);
  });
  return isWhole ? measures : null;
}

function sharedFields(name: Uint8Array, { size, crc }: Measures, time: Date): Uint8Array {
  const years = Math.max(0, time.getFullYear() - FIRST_YEAR);
  return concatBytes(
    uint16(VERSION),
    uint16(FLAGS.utf8),
    uint16(METHODS.stored),
    uint16((time.getHours() << 11) | (time.getMinutes() << 5) | (time.getSeconds() >> 1)),
    uint16((years << 9) | ((time.getMonth() + 1) << 5) | time.getDate()),
    uint32(crc),
    uint32(size), // Packed
    uint32(size),
    uint16(name.length),
    uint16(0), // No extra field
  );
}

function centralHeader(name: Uint8Array, shared: Uint8Array, offset: number): Uint8Array {
  return concatBytes(
    uint32(CENTRAL_HEADER.signature),
    uint16(VERSION),
    shared,
    new Uint8Array(10), // No comment, disk number or attributes
    uint32(offset),
    name,
  );
}

function endRecord(count: number, size: number, offset: number): Uint8Array {
  return concatBytes(
    uint32(END.signature),
    uint32(0), // Disk numbers
    uint16(count), // On this disk
    uint16(count),
    uint32(size),
    uint32(offset),
    uint16(0), // No comment
  );
}
