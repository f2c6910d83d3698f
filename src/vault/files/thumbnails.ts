import { kindOf } from './kinds';
import { blurredThumbnail } from './redrawings';
import type { StoredFiles } from './storedFiles';
import { createQueue } from '../../lib/queue';
import type { VaultKey } from '../../security/vaultKey';
import { UnreadablePictureError, type Pictures } from '../../services/pictures';
import type { FileRef } from '../model/fileRef';

const NO_PICTURE = new Uint8Array();

export interface Thumbnails {
  /**
   * Makes it when first asked. It is empty for what is no picture or will not decode, and null when
   * the file is missing or known to be damaged. Rejects if the vault locks first.
   */
  open(file: FileRef, key: VaultKey): Promise<Uint8Array | null>;
}

export function createThumbnails(stored: StoredFiles, pictures: Pictures): Thumbnails {
  const inTurn = createQueue();
  /** The IDs of those that a lock or a full disk cut short, which are worth another try. */
  const unfinished = new Set<string>();

  async function openStored(file: FileRef): Promise<Uint8Array | null> {
    return unfinished.has(file.id) ? null : stored.openThumbnail(file);
  }

  async function make(file: FileRef, key: VaultKey): Promise<Uint8Array | null> {
    key.assertUnlocked();
    const madeMeanwhile = await openStored(file);
    if (madeMeanwhile) return madeMeanwhile;
    const bytes = await stored.open(file);
    if (!bytes) return null;

    // A picture too large for the memory kills the app. It must not do so each time its entry opens.
    unfinished.add(file.id);
    await stored.storeThumbnail(file, NO_PICTURE);
    try {
      key.assertUnlocked();
      const thumbnail = await draw(bytes, file.type);
      key.assertUnlocked();
      await stored.storeThumbnail(file, thumbnail);
      unfinished.delete(file.id);
      return thumbnail;
    } catch (error) {
      // If a full disk refuses this too, `unfinished` has it tried again until a restart.
      await stored.removeThumbnail(file).catch(() => undefined);
      throw error;
    }
  }

  function draw(bytes: Uint8Array, type: string): Promise<Uint8Array> {
    return pictures.redraw({ bytes, type }, blurredThumbnail(type)).catch((error: unknown) => {
      if (error instanceof UnreadablePictureError) return NO_PICTURE;
      throw error;
    });
  }

  return {
    async open(file, key) {
      if ((await stored.lackingParts(file)).length > 0) return null;
      if (kindOf(file) !== 'picture') return NO_PICTURE;
      const thumbnail = (await openStored(file)) ?? (await inTurn(() => make(file, key)));
      key.assertUnlocked();
      return thumbnail;
    },
  };
}
