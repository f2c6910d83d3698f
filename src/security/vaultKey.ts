import { decrypt, encrypt, type Sealed } from './aes';
import type { Crypto } from '../services/crypto';

/** Thrown by work that was still under way when the vault locked. It needs no message. */
export class VaultLockedError extends Error {
  override name = 'VaultLockedError';
}

/** The key that every entry is sealed under. Once it is zeroed, every use of it throws. */
export class VaultKey {
  private isZeroed = false;

  constructor(
    private readonly crypto: Crypto,
    private readonly secret: Uint8Array,
  ) {}

  isUnlocked(): boolean {
    return !this.isZeroed;
  }

  assertUnlocked(): void {
    if (this.isZeroed) throw new VaultLockedError();
  }

  /** The key's own bytes, not a copy. Use them at once and keep no reference. */
  bytes(): Uint8Array {
    this.assertUnlocked();
    return this.secret;
  }

  /** What is being sealed as the vault locks is still sealed whole. */
  async seal(plaintext: Uint8Array, associatedData: string): Promise<Sealed> {
    return encrypt(this.crypto, this.bytes(), plaintext, associatedData);
  }

  /** Null when it was altered, or sealed under another key or as something else. */
  async open(sealed: Sealed, associatedData: string): Promise<Uint8Array | null> {
    const plaintext = await decrypt(this.bytes(), sealed, associatedData);
    this.assertUnlocked();
    return plaintext;
  }

  zero(): void {
    this.secret.fill(0);
    this.isZeroed = true;
  }
}
