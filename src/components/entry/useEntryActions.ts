import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useApp } from '../../contexts/AppContext';
import { useAddEntry } from '../../hooks/useAddEntry';
import { useTask } from '../../hooks/useTask';
import type { Entry } from '../../vault/model/entry';

interface EntryActions {
  edit(): void;
  duplicate(): void;
  addAnother(): void;
  toggleFavorite(): void;
  favoriteLabel: string;
}

/** What the detail screen and the list's long-press sheet both offer. */
export function useEntryActions(entry: Entry): EntryActions {
  const { t } = useTranslation();
  const { editor, vault } = useApp();
  const { add } = useAddEntry();
  const toggleFavorite = useTask(() =>
    vault.mark(entry.id, (stored) => ({ ...stored, favorite: !entry.favorite })),
  );

  function edit(): void {
    editor.startEditing(entry);
    router.navigate('/editor');
  }

  return {
    edit,
    duplicate: () => add({ adding: 'duplicate', entryId: entry.id }),
    addAnother: () => add({ adding: 'another', entryId: entry.id }),
    toggleFavorite: toggleFavorite.run,
    favoriteLabel: t(entry.favorite ? 'entry.removeFavorite' : 'entry.addFavorite'),
  };
}
