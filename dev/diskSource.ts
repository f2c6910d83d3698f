import { closeSync, openSync, readSync, statSync } from 'node:fs';

import type { ByteSource } from '../src/lib/byteSource';

/** A file on this computer. Each read opens it anew, as on a phone. */
export function diskSource(path: string): ByteSource {
  return {
    size: () => statSync(path).size,
    async read(offset, length) {
      const descriptor = openSync(path, 'r');
      try {
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, readSync(descriptor, bytes, 0, length, offset));
      } finally {
        closeSync(descriptor);
      }
    },
  };
}
