import { useStore } from 'zustand';

import type { FileOwner } from '../../actions/editFiles';
import { useApp } from '../../contexts/AppContext';
import { useEntry } from '../../hooks/useEntry';
import { isFileField } from '../../vault/model/fileRef';

/** The category of the draft or stored entry, and the labels that its files have. */
export function useOwned({ entryId, isDraft }: FileOwner): { category?: string; labels: string[] } {
  const draft = useStore(useApp().editor, (state) => state.draft);
  const entry = useEntry(entryId);
  const owned = isDraft ? draft : entry;
  const files = owned?.fields.filter(isFileField) ?? [];
  return { category: owned?.category, labels: files.map(({ label }) => label) };
}
