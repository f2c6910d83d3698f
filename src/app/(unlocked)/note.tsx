import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EntryGone } from '../../components/entry/EntryGone';
import { NoteFieldReader } from '../../components/notes/NoteFieldReader';
import { useEntry } from '../../hooks/useEntry';
import { shownField } from '../../vault/model/entry';

export default function NoteScreen(): ReactNode {
  const { entryId, fieldId } = useLocalSearchParams<{ entryId: string; fieldId: string }>();
  const entry = useEntry(entryId);
  const field = entry?.fields.find(({ id }) => id === fieldId);
  if (!entry || !field) return <EntryGone />;
  return <NoteFieldReader entry={entry} note={shownField(field)} />;
}
