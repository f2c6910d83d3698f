import { newBlob, newSealed } from './samples';
import { MAX_SPACE_BLOBS, MAX_SPACE_BYTES } from '../../src/sync/wire';
import {
  hasRoom,
  MAX_STORED_BLOBS,
  MAX_STORED_BYTES,
  NO_USAGE,
  SMALL_TOMBSTONE_BYTES,
  usageAfter,
} from '../src/quota';

const live = (bytes) => newBlob(newSealed(bytes));
const tombstone = (bytes) => ({ ...live(bytes), deleted: true });
const spaceWith = (usage) => ({ ...NO_USAGE, blobCount: 1, byteCount: 100, ...usage });

describe('the usage', () => {
  it.each([30, 31, 32])('grows by a new blob of %d bytes', (bytes) => {
    expect(usageAfter(spaceWith({}), undefined, live(bytes))).toEqual(
      spaceWith({ blobCount: 2, byteCount: 100 + bytes }),
    );
  });

  it('counts a replaced blob at its new size', () => {
    expect(usageAfter(spaceWith({}), live(100), live(40))).toEqual(spaceWith({ byteCount: 40 }));
  });
});

it('takes a blob that fills the space exactly', () => {
  const space = spaceWith({ blobCount: MAX_SPACE_BLOBS - 1, byteCount: MAX_SPACE_BYTES - 100 });

  expect(hasRoom(space, undefined, live(100))).toBe(true);
});

it('takes an edit in a space that has no room for another blob', () => {
  expect(hasRoom(spaceWith({ blobCount: MAX_SPACE_BLOBS }), live(100), live(200))).toBe(true);
});

it('lets a blob shrink even if the space stays over its limit', () => {
  expect(hasRoom(spaceWith({ byteCount: 2 * MAX_SPACE_BYTES }), live(100), live(99))).toBe(true);
});

describe.each([
  ['blobs', spaceWith({ blobCount: MAX_SPACE_BLOBS })],
  ['bytes', spaceWith({ byteCount: MAX_SPACE_BYTES })],
])('a space at its limit of %s', (_, full) => {
  it('refuses a new blob', () => {
    expect(hasRoom(full, undefined, live(1))).toBe(false);
  });

  it('gets back all the room of a deleted blob', () => {
    const afterDeleting = usageAfter(full, live(100), tombstone(120));

    expect(hasRoom(afterDeleting, undefined, live(100))).toBe(true);
  });

  it('takes the tombstone of a blob that it never held', () => {
    expect(hasRoom(full, undefined, tombstone(120))).toBe(true);
  });

  it('refuses to bring a deleted blob back', () => {
    const withTombstone = usageAfter(full, undefined, tombstone(120));

    expect(hasRoom(withTombstone, tombstone(120), live(100))).toBe(false);
  });
});

it('refuses a new ID in a space whose tombstones reach the count that it may store', () => {
  const space = spaceWith({ blobCount: MAX_STORED_BLOBS, tombstoneCount: MAX_STORED_BLOBS });

  expect(hasRoom(space, undefined, tombstone(1))).toBe(false);
});

describe('a space whose tombstones fill the bytes that it may store', () => {
  const full = spaceWith({ byteCount: MAX_STORED_BYTES, tombstoneBytes: MAX_STORED_BYTES - 5000 });

  it('refuses a new tombstone', () => {
    expect(hasRoom(full, undefined, tombstone(1))).toBe(false);
  });

  it('takes a deletion whose tombstone is small, though larger than the blob', () => {
    expect(hasRoom(full, live(100), tombstone(SMALL_TOMBSTONE_BYTES))).toBe(true);
  });

  it('takes a deletion whose tombstone is as large as the blob', () => {
    expect(hasRoom(full, live(5000), tombstone(5000))).toBe(true);
  });

  it('does not grow by large blobs that are only marked as deleted', () => {
    expect(hasRoom(full, live(100), tombstone(SMALL_TOMBSTONE_BYTES + 1))).toBe(false);
  });
});
