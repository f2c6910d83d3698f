import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { NoteReader } from './NoteReader';
import { useApp } from '../../contexts/AppContext';
import type { Entry, Field } from '../../vault/model/entry';

/** A note that is one field among others, opened to the whole screen. */
export function NoteFieldReader({ entry, note }: { entry: Entry; note: Field }): ReactNode {
  const { editor } = useApp();

  // The editor takes this screen's place, since the edit may remove the note.
  function edit(): void {
    editor.startEditing(entry);
    router.replace('/editor');
    router.navigate({ pathname: '/write-note', params: { fieldId: note.id } });
  }

  return <NoteReader entry={entry} note={note} onBack={router.back} onEdit={edit} />;
}
