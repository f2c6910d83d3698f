import { FileMode, type File } from 'expo-file-system';

import type { ByteSource } from '../../lib/byteSource';

/** Each read opens the file anew, because a handle in a picked folder may close by itself. */
export function fileSource(file: File): ByteSource {
  return {
    size: () => file.size,
    async read(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
  };
}
