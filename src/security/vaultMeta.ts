import { base64 } from '@scure/base';
import * as v from 'valibot';

import { decrypt, encrypt, joinSealed, KEY_BYTES, splitSealed } from './aes';
import { freshKdfParameters, KDF, MAX_ITERATIONS, withPasswordKey } from './passwordKey';
import { VaultKey } from './vaultKey';
import type { Crypto } from '../services/crypto';

const VERIFIER_DATA = 'verifier|1';

const base64Schema = v.pipe(v.string(), v.base64());

/** Keys that this release does not know are kept. */
export const vaultMetaSchema = v.looseObject({
  version: v.literal(1),
  kdf: v.literal(KDF),
  iterations: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_ITERATIONS)),
  salt: base64Schema,
  wrappedKey: base64Schema,
  verifierTag: base64Schema,
  createdAt: v.string(),
  // These two tell linked devices which of their passwords is the newest.
  passwordChanges: v.pipe(v.number(), v.safeInteger()),
  passwordChangedAt: v.string(),
});

/** All that it takes, with the master password, to get the vault key back. */
export type VaultMeta = v.InferOutput<typeof vaultMetaSchema>;

export interface VaultKeys {
  meta: VaultMeta;
  key: VaultKey;
}

export async function createVaultKeys(
  crypto: Crypto,
  password: string,
  now: Date,
): Promise<VaultKeys> {
  const key = new VaultKey(crypto, crypto.randomBytes(KEY_BYTES));
  const verifierTag = base64.encode(joinSealed(await key.seal(new Uint8Array(), VERIFIER_DATA)));
  const meta: VaultMeta = {
    version: 1,
    kdf: KDF,
    ...(await wrap(crypto, key, password, verifierTag)),
    verifierTag,
    createdAt: now.toISOString(),
    passwordChanges: 0,
    passwordChangedAt: now.toISOString(),
  };
  return { meta, key };
}

/** Wraps the same key under a new password, so no entry has to be sealed again. */
export async function withNewPassword(
  crypto: Crypto,
  { meta, key }: VaultKeys,
  password: string,
  now: Date,
): Promise<VaultMeta> {
  return {
    ...meta,
    ...(await wrap(crypto, key, password, meta.verifierTag)),
    passwordChanges: meta.passwordChanges + 1,
    passwordChangedAt: now.toISOString(),
  };
}

/** The salt breaks a tie, so that every device picks the same one. */
export function hasNewerPassword(a: VaultMeta, b: VaultMeta): boolean {
  if (a.passwordChanges !== b.passwordChanges) return a.passwordChanges > b.passwordChanges;
  if (a.passwordChangedAt !== b.passwordChangedAt) return a.passwordChangedAt > b.passwordChangedAt;
  return a.salt > b.salt;
}

export function newestMeta(meta: VaultMeta, other: VaultMeta | null): VaultMeta {
  return other && hasNewerPassword(other, meta) ? other : meta;
}

/** Null when the password is wrong. */
export function unwrapKey(
  crypto: Crypto,
  meta: VaultMeta,
  password: string,
): Promise<VaultKey | null> {
  const parameters = { salt: base64.decode(meta.salt), iterations: meta.iterations };
  return withPasswordKey(crypto, password, parameters, async (passwordKey) => {
    const bytes = await decrypt(passwordKey, splitSealed(base64.decode(meta.wrappedKey)));
    return bytes && new VaultKey(crypto, bytes);
  });
}

export async function isVaultKey(bytes: Uint8Array, verifierTag: string): Promise<boolean> {
  return (await decrypt(bytes, splitSealed(base64.decode(verifierTag)), VERIFIER_DATA)) !== null;
}

function wrap(
  crypto: Crypto,
  key: VaultKey,
  password: string,
  verifierTag: string,
): Promise<Pick<VaultMeta, 'iterations' | 'salt' | 'wrappedKey'>> {
  const { salt, iterations } = freshKdfParameters(crypto);
  return withPasswordKey(crypto, password, { salt, iterations }, async (passwordKey) => {
    const wrapped = await encrypt(crypto, passwordKey, key.bytes());

    // Storing a bad wrapped key would lose the whole vault, so it is tried first.
    const unwrapped = await decrypt(passwordKey, wrapped);
    if (!unwrapped || !(await isVaultKey(unwrapped, verifierTag))) {
      throw new Error('The wrapped key does not open this vault');
    }
    unwrapped.fill(0);

    return {
      iterations,
      salt: base64.encode(salt),
      wrappedKey: base64.encode(joinSealed(wrapped)),
    };
  });
}
