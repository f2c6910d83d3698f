import type { App } from './app';
import {
  addFile,
  addFiles,
  fileLabels,
  placesLeft,
  replaceFile,
  requireRoom,
  type FileOwner,
  type NewFile,
} from './editFiles';
import { readAll } from '../lib/byteSource';
import type { OnProgress } from '../lib/slices';
import type { PickedFile } from '../services/files';
import {
  UnreadablePictureError,
  type PickedPhoto,
  type QuarterTurn,
  type Redrawing,
} from '../services/pictures';
import { labelFor, pictureName } from '../vault/files/names';
import { keptPhoto, rotatedPicture } from '../vault/files/redrawings';
import type { LabelledFile } from '../vault/model/fileRef';

/** Adds a file that the user picks, byte for byte. False when they cancel. */
export async function addPickedFile(app: App, owner: FileOwner): Promise<boolean> {
  const { key } = app.session.vault();

  async function read(file: PickedFile): Promise<Uint8Array> {
    key.assertUnlocked();
    requireRoom(app, owner, file.size());
    return readAll(file);
  }

  requireRoom(app, owner, 0);
  const picked = await app.presence.withSystemUi(app.services.files.pick);
  if (!picked) return false;
  const bytes = await read(picked).finally(picked.discard);
  key.assertUnlocked();
  await addFile(app, owner, { name: picked.name, type: picked.type, bytes });
  return true;
}

/** Adds all the photos that the user picks, or none. False when they cancel. */
export async function addPickedPhotos(
  app: App,
  owner: FileOwner,
  onProgress: OnProgress,
): Promise<boolean> {
  const { key } = app.session.vault();
  const taken = fileLabels(app, owner);

  async function read(photos: PickedPhoto[]): Promise<NewFile[]> {
    const files: NewFile[] = [];
    for (const photo of photos) {
      key.assertUnlocked();
      onProgress(files.length, photos.length);
      const redrawing = keptPhoto(photo.type);
      const label = labelFor(app.t, 'photo', taken);
      taken.push(label);
      files.push(newPicture(label, redrawing.type, await photo.redraw(redrawing)));
    }
    return files;
  }

  requireRoom(app, owner, 0);
  const limit = placesLeft(app, owner);
  const picked = await app.presence.withSystemUi(() => app.services.pictures.pick(limit));
  if (!picked) return false;
  const files = await read(picked.photos).finally(picked.discard);
  key.assertUnlocked();
  await addFiles(app, owner, files);
  return true;
}

/** True when the camera may be used. Throws `FileLimitError` first, if no photo would fit. */
export async function askForCamera(app: App, owner: FileOwner): Promise<boolean> {
  requireRoom(app, owner, 0);
  return app.presence.withSystemUi(app.services.camera.requestPermission);
}

export function addShot(
  app: App,
  owner: FileOwner,
  label: string,
  jpeg: Uint8Array,
): Promise<void> {
  return addFiles(app, owner, [newPicture(label, 'image/jpeg', jpeg)]);
}

/** Puts a new file in the picture's place. Earlier versions keep the old one. */
export async function rotatePicture(
  app: App,
  owner: FileOwner,
  field: LabelledFile,
  turn: QuarterTurn,
): Promise<void> {
  const { key } = app.session.vault();
  const { file } = field;
  const original = await app.files.open(file);
  if (!original) throw new UnreadablePictureError();

  const redrawing = rotatedPicture(file.type, turn);
  const { type } = redrawing;
  const bytes = await app.services.pictures.redraw({ bytes: original, type: file.type }, redrawing);
  key.assertUnlocked();
  await replaceFile(app, owner, field, { name: pictureName(file.name, type), type, bytes });
}

function newPicture(label: string, type: Redrawing['type'], bytes: Uint8Array): NewFile {
  return { label, content: { name: pictureName(label, type), type, bytes } };
}
