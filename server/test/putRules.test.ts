import { edited, newBlob, newSealed } from './samples';
import { MAX_SPACE_BLOBS, MAX_SPACE_BYTES } from '../../src/sync/wire';
import { judgePut } from '../src/putRules';

const spaceWith = (usage) => ({ erased: false, blobCount: 1, byteCount: 100, ...usage });
const stored = newBlob(newSealed(100));

it.each([30, 31, 32])('adds a new blob of %d bytes to the usage', (bytes) => {
  const { usage } = judgePut(spaceWith({}), undefined, { blob: newBlob(newSealed(bytes)) });

  expect(usage).toEqual({ blobCount: 2, byteCount: 100 + bytes });
});

it('counts a replaced blob at its new size', () => {
  const { usage } = judgePut(spaceWith({}), stored, { blob: edited(stored, newSealed(40)) });

  expect(usage).toEqual({ blobCount: 1, byteCount: 40 });
});

it('takes a blob that fills the space exactly', () => {
  const space = spaceWith({ blobCount: MAX_SPACE_BLOBS - 1, byteCount: MAX_SPACE_BYTES - 100 });

  expect(judgePut(space, undefined, { blob: stored }).outcome).toBe('written');
});

it('refuses one blob more than a space may hold', () => {
  const space = spaceWith({ blobCount: MAX_SPACE_BLOBS });

  expect(judgePut(space, undefined, { blob: newBlob() }).outcome).toBe('full');
});

it('takes an edit in a space that has no room for another blob', () => {
  const space = spaceWith({ blobCount: MAX_SPACE_BLOBS });

  expect(judgePut(space, stored, { blob: edited(stored, newSealed(200)) }).outcome).toBe('written');
});

it('lets a blob shrink even if the space stays over its limit', () => {
  const space = spaceWith({ byteCount: 2 * MAX_SPACE_BYTES });

  expect(judgePut(space, stored, { blob: edited(stored, newSealed(99)) }).outcome).toBe('written');
});
