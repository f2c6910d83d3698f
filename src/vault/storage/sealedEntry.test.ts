import fc from 'fast-check';

import { openEntry, sealEntry } from './sealedEntry';
import { pinEntry } from '../../../test/entries';
import { nodeCrypto } from '../../../test/phone/crypto';
import { propertyRuns } from '../../../test/propertyRuns';
import { joinSealed, splitSealed } from '../../security/aes';
import { VaultKey } from '../../security/vaultKey';

const key = new VaultKey(nodeCrypto, nodeCrypto.randomBytes(32));
const version = { entry: pinEntry('Bike lock', '0042'), edits: { phone: 1 } };
const sealed = sealEntry(key, version);

it('opens to what was sealed', () => {
  expect(openEntry(key, sealed)).toEqual(version);
});

it('gets a fresh nonce each time', () => {
  expect(sealEntry(key, version).nonce).not.toEqual(sealed.nonce);
});

it.each([
  { id: 'another-entry-s-id-21' },
  { revision: 2 },
  { updatedAt: '2031-01-01T00:00:00.000Z' },
  { deleted: true },
])('does not open under the forged header %j', (forged) => {
  expect(openEntry(key, { ...sealed, ...forged })).toBeNull();
});

it('does not open with any byte changed', () => {
  const position = fc.nat(joinSealed(sealed).length - 1);
  const flippedBits = fc.integer({ min: 1, max: 255 });

  const property = fc.property(position, flippedBits, (index, bits) => {
    const bytes = joinSealed(sealed);
    bytes[index] ^= bits;
    expect(openEntry(key, { ...sealed, ...splitSealed(bytes) })).toBeNull();
  });

  fc.assert(property, propertyRuns(300));
});
