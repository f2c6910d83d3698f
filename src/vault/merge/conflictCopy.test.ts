import { conflictCopy } from './conflictCopy';
import { pinEntry } from '../../../test/entries';
import { withValue } from '../../../test/history';
import { nodeCrypto } from '../../../test/phone/crypto';
import { VaultKey } from '../../security/vaultKey';

const newKey = () => new VaultKey(nodeCrypto, nodeCrypto.randomBytes(32));
const key = newKey();
const safe = pinEntry('Safe', '4821');
const { id } = conflictCopy(key, safe);

it("shortens the copy's title to fit", () => {
  const copy = conflictCopy(key, { ...safe, title: 'x'.repeat(100) });

  expect(copy.title).toMatch(/^x{88}… \(conflict\)$/);
});

it('gives one edit the same ID, whatever its marks', () => {
  expect(conflictCopy(key, { ...safe, favorite: true }).id).toBe(id);
});

it('gives another value another ID', () => {
  expect(conflictCopy(key, withValue(safe, '4822')).id).not.toBe(id);
});

it('gives a later edit with the same value another ID', () => {
  expect(conflictCopy(key, { ...safe, revision: 3 }).id).not.toBe(id);
});

it('gives an ID that cannot be worked out without the vault key', () => {
  expect(conflictCopy(newKey(), safe).id).not.toBe(id);
});
