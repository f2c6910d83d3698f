import { router } from 'expo-router';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import History from 'lucide-react-native/icons/history';
import Paperclip from 'lucide-react-native/icons/paperclip';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import Star from 'lucide-react-native/icons/star';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Action } from './ActionSheet';
import { DeleteEntriesDialog } from './DeleteEntriesDialog';
import { FilledStar } from './FilledStar';
import { useEntryActions } from './useEntryActions';
import type { Entry } from '../../vault/model/entry';
import { AddFileSheet } from '../files/AddFileSheet';

interface EntryMenu {
  actions: Action[];
  /** What an action opens. The screen renders it, since it outlasts the menu. */
  dialog: ReactNode;
}

/** What the header's menu offers for a whole entry. */
export function useEntryMenu(entry: Entry, onDeleted?: () => void): EntryMenu {
  const { t } = useTranslation();
  const [isAddingFile, setAddingFile] = useState(false);
  const [isDeleting, setDeleting] = useState(false);
  const { duplicate, addAnother, toggleFavorite, favoriteLabel } = useEntryActions(entry);
  const openVersions = (): void =>
    router.navigate({ pathname: '/versions', params: { entryId: entry.id } });

  return {
    actions: [
      { icon: entry.favorite ? FilledStar : Star, label: favoriteLabel, onPress: toggleFavorite },
      { icon: Paperclip, label: t('files.add'), onPress: () => setAddingFile(true) },
      { icon: SquarePlus, label: t('entry.addAnother'), onPress: addAnother },
      { icon: CopyPlus, label: t('entry.duplicate'), onPress: duplicate },
      { icon: History, label: t('entry.versions'), onPress: openVersions },
      { icon: Trash2, label: t('entry.delete'), onPress: () => setDeleting(true), danger: true },
    ],
    dialog: (
      <>
        {isAddingFile && (
          <AddFileSheet
            owner={{ entryId: entry.id, isDraft: false }}
            onClose={() => setAddingFile(false)}
          />
        )}
        {isDeleting && (
          <DeleteEntriesDialog
            entries={[entry]}
            onCancel={() => setDeleting(false)}
            onDeleted={onDeleted}
          />
        )}
      </>
    ),
  };
}
