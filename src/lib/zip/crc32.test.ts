import fc from 'fast-check';
import zlib from 'node:zlib';

import { crc32 } from './crc32';
import { propertyRuns } from '../../../test/propertyRuns';

it('gives the standard check value', () => {
  expect(crc32(Buffer.from('123456789'))).toBe(0xcbf43926);
});

it('agrees with zlib, wherever the bytes are cut in two', () => {
  const property = fc.property(fc.uint8Array({ size: 'large' }), fc.nat(50), (bytes, cut) => {
    expect(crc32(bytes.subarray(cut), crc32(bytes.subarray(0, cut)))).toBe(zlib.crc32(bytes));
  });
  fc.assert(property, propertyRuns(200));
});
