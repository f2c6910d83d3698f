export interface Crypto {
  randomBytes(length: number): Uint8Array;
  /** PBKDF2-HMAC-SHA256 with a 32-byte result, off the JavaScript thread. */
  pbkdf2(password: Uint8Array, salt: Uint8Array, iterations: number): Promise<Uint8Array>;
}
