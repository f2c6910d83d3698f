import type { Draft, DraftField } from './draft';
import { isFileField, type FileRef } from '../model/fileRef';
import { MAX_LABEL_LENGTH, shorten } from '../model/limits';

/** As a hidden text field, a file is content to merging, earlier versions and older releases. */
export function fileField(
  id: string,
  label: string,
  file: FileRef,
): DraftField & { file: FileRef } {
  return {
    id,
    label: shorten(label, MAX_LABEL_LENGTH),
    kind: 'text',
    role: 'file',
    hidden: true,
    value: file.id,
    file,
  };
}

/** Swaps a file with the one before or after it. */
export function withFileMoved(draft: Draft, id: string, step: -1 | 1): Draft {
  const files: DraftField[] = draft.fields.filter(isFileField);
  const index = files.findIndex((field) => field.id === id);
  const [moved, other] = [files[index], files[index + step]];
  if (!moved || !other) return draft;

  const fields = [...draft.fields];
  fields[draft.fields.indexOf(moved)] = other;
  fields[draft.fields.indexOf(other)] = moved;
  return { ...draft, fields };
}
