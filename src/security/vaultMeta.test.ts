import { VaultLockedError } from './vaultKey';
import { createVaultKeys, isVaultKey, unwrapKey, withNewPassword } from './vaultMeta';
import { quickCrypto } from '../../test/phone/crypto';

const now = new Date();
const createKeys = () => createVaultKeys(quickCrypto, 'first password', now);

it('asks for 600,000 iterations of PBKDF2-SHA256', async () => {
  const { meta } = await createKeys();

  expect(meta).toMatchObject({ version: 1, kdf: 'PBKDF2-SHA256', iterations: 600_000 });
});

it('gives the vault key back for the right password', async () => {
  const { meta, key } = await createKeys();

  const unwrapped = await unwrapKey(quickCrypto, meta, 'first password');

  expect(unwrapped.bytes()).toEqual(key.bytes());
});

it('gives nothing for a wrong password', async () => {
  const { meta } = await createKeys();

  expect(await unwrapKey(quickCrypto, meta, 'First password')).toBeNull();
});

it('keeps the vault key when the password changes', async () => {
  const keys = await createKeys();

  const meta = await withNewPassword(quickCrypto, keys, 'second password', now);

  expect((await unwrapKey(quickCrypto, meta, 'second password')).bytes()).toEqual(keys.key.bytes());
});

it("tells another vault's key from its own", async () => {
  const [ours, theirs] = [await createKeys(), await createKeys()];

  expect(await isVaultKey(theirs.key.bytes(), ours.meta.verifierTag)).toBe(false);
});

it("refuses to wrap a key that is not the vault's", async () => {
  const [ours, theirs] = [await createKeys(), await createKeys()];

  const wrapping = withNewPassword(quickCrypto, { ...ours, key: theirs.key }, 'second', now);

  await expect(wrapping).rejects.toThrow('does not open this vault');
});

describe('a zeroed key', () => {
  it('holds only zeros', async () => {
    const { key } = await createKeys();
    const bytes = key.bytes();

    key.zero();

    expect(bytes).toEqual(new Uint8Array(32));
  });

  it('seals nothing', async () => {
    const { key } = await createKeys();

    key.zero();

    await expect(key.seal(new Uint8Array(1), 'entry')).rejects.toThrow(VaultLockedError);
  });

  it('is not wrapped, even if wrapping began before the lock', async () => {
    const keys = await createKeys();
    const wrapping = withNewPassword(quickCrypto, keys, 'second password', now);

    keys.key.zero();

    await expect(wrapping).rejects.toThrow(VaultLockedError);
  });
});
