// Node's Web Crypto works on other threads, where a test's fake timers would run out meanwhile.
// A phone's works on the JavaScript thread, and so does this one.
import { createCipheriv, createDecipheriv } from 'node:crypto';

const TAG_BYTES = 16;

async function encrypt({ iv, additionalData }, key, plaintext) {
  const cipher = createCipheriv('aes-256-gcm', key, iv).setAAD(additionalData);
  return Buffer.concat([cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
}

async function decrypt({ iv, additionalData }, key, sealed) {
  const cipher = createDecipheriv('aes-256-gcm', key, iv, { authTagLength: TAG_BYTES });
  cipher.setAAD(additionalData).setAuthTag(sealed.subarray(-TAG_BYTES));
  return Buffer.concat([cipher.update(sealed.subarray(0, -TAG_BYTES)), cipher.final()]);
}

const subtle = { importKey: async (_format, key) => Buffer.from(key), encrypt, decrypt };

Object.defineProperty(globalThis, 'crypto', { configurable: true, value: { subtle } });
