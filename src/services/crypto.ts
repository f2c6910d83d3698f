export interface Argon2Parameters {
  variant: 'argon2d' | 'argon2id';
  salt: Uint8Array;
  kibibytes: number;
  passes: number;
  lanes: number;
}

/** AES is not here: it runs on the global `crypto.subtle`, which a phone's entry point provides. */
export interface Crypto {
  randomBytes(length: number): Uint8Array;
  /** PBKDF2-HMAC-SHA256 with a 32-byte result, off the JavaScript thread. */
  pbkdf2(password: Uint8Array, salt: Uint8Array, iterations: number): Promise<Uint8Array>;
  /** Argon2 version 1.3 with a 32-byte result, off the JavaScript thread. Only imports need it. */
  argon2(password: Uint8Array, parameters: Argon2Parameters): Promise<Uint8Array>;
  /** Native base64, for ciphertext that is too long to convert in JavaScript. */
  toBase64(bytes: Uint8Array): string;
  /** Text that is not base64 may throw, or may give any bytes. */
  fromBase64(text: string): Uint8Array;
}
