// Node's Web Crypto works on other threads, where a test's fake timers would run out meanwhile.
// A phone's works on the JavaScript thread, and so does this one.
import {
  createCipheriv,
  createDecipheriv,
  createHash,
  createHmac,
  randomFillSync,
} from 'node:crypto';

const TAG_BYTES = 16;

const joined = (...pieces) => new Uint8Array(Buffer.concat(pieces)).buffer;
const through = (cipher, bytes) => joined(cipher.update(new Uint8Array(bytes)), cipher.final());

async function encrypt({ name, iv, additionalData }, key, plaintext) {
  if (name === 'AES-CBC') return through(createCipheriv('aes-256-cbc', key, iv), plaintext);
  const cipher = createCipheriv('aes-256-gcm', key, iv).setAAD(additionalData);
  return Buffer.concat([cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
}

async function decrypt({ name, iv, additionalData }, key, sealed) {
  if (name === 'AES-CBC') return through(createDecipheriv('aes-256-cbc', key, iv), sealed);
  const cipher = createDecipheriv('aes-256-gcm', key, iv, { authTagLength: TAG_BYTES });
  cipher.setAAD(additionalData).setAuthTag(sealed.subarray(-TAG_BYTES));
  return Buffer.concat([cipher.update(sealed.subarray(0, -TAG_BYTES)), cipher.final()]);
}

const subtle = {
  importKey: async (_format, key) => Buffer.from(new Uint8Array(key)),
  encrypt,
  decrypt,
  digest: async (hash, bytes) =>
    joined(
      createHash(hash.name ?? hash)
        .update(new Uint8Array(bytes))
        .digest(),
    ),
  sign: async (_hmac, key, bytes) =>
    joined(createHmac('sha256', key).update(new Uint8Array(bytes)).digest()),
};

// Only kdbxweb, which writes the tests' KeePass databases, takes random bytes from here.
const value = { subtle, getRandomValues: randomFillSync };

Object.defineProperty(globalThis, 'crypto', { configurable: true, value });
