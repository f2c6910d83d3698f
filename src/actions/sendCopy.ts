import type { App } from './app';
import type { OutgoingFile } from '../services/files';
import { outgoingName } from '../vault/files/outgoingName';
import type { FileContent } from '../vault/files/storedFiles';

/** Android's web view cannot read HEIC, and nor can an older iPhone's. */
export async function stampablePicture(
  { services, session }: App,
  picture: FileContent,
): Promise<FileContent> {
  if (!/^image\/hei[cf]$/.test(picture.type)) return picture;
  // Redrawing goes by way of a file.
  session.vault().key.assertUnlocked();
  const type = 'image/jpeg';
  const bytes = await services.pictures.redraw(picture, { type, stepsFor: () => [] });
  return { name: picture.name, type, bytes };
}

/** Resolves alike whether the user sent it or cancelled. */
export function shareCopy(app: App, label: string, content: FileContent): Promise<void> {
  return withCopy(app, label, content, (copy) => copy.share());
}

/** False when the user cancels. */
export function saveCopyToFolder(app: App, label: string, content: FileContent): Promise<boolean> {
  return withCopy(app, label, content, (copy) => copy.saveToFolder());
}

/** The copy is not encrypted, so it is on the disk only for as long as the system needs it. */
async function withCopy<Result>(
  { presence, services, session }: App,
  label: string,
  content: FileContent,
  handOver: (copy: OutgoingFile) => Promise<Result>,
): Promise<Result> {
  const { key } = session.vault();
  const copy = await services.files.create(outgoingName(label, content), content.type);
  try {
    key.assertUnlocked();
    await copy.append(content.bytes);
    key.assertUnlocked();
    return await presence.withSystemUi(() => handOver(copy));
  } finally {
    // If this fails, the sweep at the next lock does it.
    await copy.discard().catch(() => undefined);
  }
}
