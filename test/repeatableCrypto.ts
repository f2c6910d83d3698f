import { createCipheriv } from 'node:crypto';

/** The same well-mixed bytes on every run, so that a test that counts cannot fail by chance. */
export function repeatableCrypto() {
  const stream = createCipheriv('aes-256-ctr', Buffer.alloc(32), Buffer.alloc(16));
  return { randomBytes: (length) => stream.update(Buffer.alloc(length)) };
}
