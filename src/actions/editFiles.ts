import type { App } from './app';
import { randomId } from '../security/randomId';
import {
  draftOf,
  withFieldsAdded,
  withoutField,
  type Draft,
  type DraftField,
} from '../vault/editing/draft';
import { fileField } from '../vault/editing/draftFiles';
import { saveDraft } from '../vault/editing/saveDraft';
import { placesForFiles, requireRoomForFiles } from '../vault/files/room';
import { newFileRef, type FileContent } from '../vault/files/storedFiles';
import { leaveWaiting, sealWaitingFiles } from '../vault/files/waitingFiles';
import { isFileField, type FileRef } from '../vault/model/fileRef';

/** The draft in the editor, or a stored entry, on which each change is saved at once. */
export interface FileOwner {
  entryId: string;
  isDraft: boolean;
}

export interface NewFile {
  content: FileContent;
  label: string;
}

interface AddedFile {
  field: DraftField & { file: FileRef };
  bytes: Uint8Array;
}

/** Renames, moves or removes a file. */
export async function editFiles(
  app: App,
  owner: FileOwner,
  edited: (draft: Draft) => Draft,
): Promise<void> {
  if (owner.isDraft) {
    const next = edited(draftFor(app, owner));
    app.editor.edit(() => next);
    // A file can land after the user has left the app, which is when the edit was last set aside.
    await app.editor.setAside();
  } else {
    await app.vault.change((transaction) => saveDraft(transaction, edited(draftFor(app, owner))));
  }
}

/** Throws `FileLimitError`. Asking before a file is read makes the refusal quick. */
export function requireRoom(app: App, owner: FileOwner, bytes: number): void {
  requireRoomForFiles([bytes], draftFor(app, owner), app.vault.getState().entries);
}

export function placesLeft(app: App, owner: FileOwner): number {
  return placesForFiles(draftFor(app, owner));
}

export function fileLabels(app: App, owner: FileOwner): string[] {
  const files = draftFor(app, owner).fields.filter(isFileField);
  return files.map(({ label }) => label);
}

export function addFile(
  app: App,
  owner: FileOwner,
  content: FileContent,
  label = content.name,
): Promise<void> {
  return addFiles(app, owner, [{ content, label }]);
}

/** Adds them in one change. Throws `FileLimitError` past a limit. A refusal leaves nothing behind. */
export async function addFiles(app: App, owner: FileOwner, files: NewFile[]): Promise<void> {
  const { crypto } = app.services;
  const added = files.map(({ content, label }) => ({
    field: fileField(randomId(crypto), label, newFileRef(crypto, content)),
    bytes: content.bytes,
  }));
  const entries = await app.vault.whenLoaded();
  requireRoomForFiles(sizesOf(added), draftFor(app, owner), entries);
  await (owner.isDraft ? addToDraft(app, owner, added) : addToEntry(app, owner, added));
}

/** The draft names the files first. Storing them needs no vault key, so a lock cannot lose them. */
async function addToDraft(app: App, owner: FileOwner, added: AddedFile[]): Promise<void> {
  const fields = added.map(({ field }) => field);

  // All start at once, so that a tile's first read waits behind its file's write.
  const writes = [
    editFiles(app, owner, (draft) => withFieldsAdded(draft, fields)),
    ...added.map(({ field, bytes }) => app.files.stored.addAs(field.file, bytes)),
  ];
  try {
    await Promise.all(writes);
  } catch (error) {
    for (const { id } of fields) app.editor.removeField(id);
    await Promise.allSettled([...writes, app.editor.setAside()]);
    void app.files.sweep();
    throw error;
  }
}

/**
 * The files come first, because a saved entry syncs and must never name what a full disk refused.
 * If the vault locks meanwhile, they are left waiting for the sweep that follows the next unlock.
 */
async function addToEntry(app: App, owner: FileOwner, added: AddedFile[]): Promise<void> {
  const vault = app.session.vault();
  const fields = added.map(({ field }) => field);
  const waiting = await sealWaitingFiles(vault.key, { entryId: owner.entryId, fields });

  await app.files.betweenSweeps(async () => {
    for (const { field, bytes } of added) await app.files.stored.addAs(field.file, bytes);
    try {
      await editFiles(app, owner, (draft) => {
        // Other files may have taken the room while these were stored.
        requireRoomForFiles(sizesOf(added), draft, app.vault.getState().entries);
        return withFieldsAdded(draft, fields);
      });
    } catch (error) {
      if (!vault.key.isUnlocked()) await leaveWaiting(vault.database, waiting);
      throw error;
    }
  });
}

function sizesOf(added: AddedFile[]): number[] {
  return added.map(({ bytes }) => bytes.length);
}

/** Puts new content, such as a rotated photo, in a file's place and under its label. */
export async function replaceFile(
  app: App,
  owner: FileOwner,
  { id, label }: Pick<DraftField, 'id' | 'label'>,
  content: FileContent,
): Promise<void> {
  await app.files.betweenSweeps(async () => {
    const entries = await app.vault.whenLoaded();
    requireRoomForFiles([content.bytes.length], withoutField(draftFor(app, owner), id), entries);
    const file = await app.files.stored.add(content);
    const added = fileField(randomId(app.services.crypto), label, file);
    await editFiles(app, owner, (draft) => ({
      ...draft,
      fields: draft.fields.map((field) => (field.id === id ? added : field)),
    }));
  });
}

function draftFor({ editor, session, vault }: App, { entryId, isDraft }: FileOwner): Draft {
  session.vault().key.assertUnlocked();
  const { draft } = editor.getState();
  const entry = vault.getState().entries.find(({ id }) => id === entryId);
  if (isDraft && draft?.id === entryId) return draft;
  if (!isDraft && entry) return draftOf(entry);
  throw new Error('The entry is gone');
}
