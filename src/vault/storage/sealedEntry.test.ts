import fc from 'fast-check';

import { openEntry, sealEntry } from './sealedEntry';
import { pinEntry } from '../../../test/entries';
import { nodeCrypto } from '../../../test/phone/crypto';
import { propertyRuns } from '../../../test/propertyRuns';
import { joinSealed, splitSealed } from '../../security/aes';
import { VaultKey, VaultLockedError } from '../../security/vaultKey';

const key = new VaultKey(nodeCrypto, nodeCrypto.randomBytes(32));
const version = { entry: pinEntry('Bike lock', '0042'), edits: { phone: 1 } };
let sealed;

beforeAll(async () => {
  sealed = await sealEntry(key, version);
});

it('opens to what was sealed', async () => {
  expect(await openEntry(key, sealed)).toEqual(version);
});

it('gets a fresh nonce each time', async () => {
  expect((await sealEntry(key, version)).nonce).not.toEqual(sealed.nonce);
});

it.each([
  { id: 'another-entry-s-id-21' },
  { revision: 2 },
  { updatedAt: '2031-01-01T00:00:00.000Z' },
  { deleted: true },
])('does not open under the forged header %j', async (forged) => {
  expect(await openEntry(key, { ...sealed, ...forged })).toBeNull();
});

it('does not open with any byte changed', async () => {
  const position = fc.nat(joinSealed(sealed).length - 1);
  const flippedBits = fc.integer({ min: 1, max: 255 });

  const property = fc.asyncProperty(position, flippedBits, async (index, bits) => {
    const bytes = joinSealed(sealed);
    bytes[index] ^= bits;
    expect(await openEntry(key, { ...sealed, ...splitSealed(bytes) })).toBeNull();
  });

  await fc.assert(property, propertyRuns(300));
});

describe('when the vault locks meanwhile', () => {
  const twinKey = () => new VaultKey(nodeCrypto, key.bytes().slice());

  it('is still sealed under the whole key', async () => {
    const locking = twinKey();
    const sealing = sealEntry(locking, version);

    locking.zero();

    expect(await openEntry(key, await sealing)).toEqual(version);
  });

  it('does not open', async () => {
    const locking = twinKey();
    const opening = openEntry(locking, sealed);

    locking.zero();

    await expect(opening).rejects.toThrow(VaultLockedError);
  });
});
