import { useIsFocused } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import Tag from 'lucide-react-native/icons/tag';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TagEntriesSheet } from './TagEntriesSheet';
import { starEntries } from '../../actions/organise';
import { useApp } from '../../contexts/AppContext';
import { useHiddenTabBar } from '../../hooks/useHiddenTabBar';
import { useTask } from '../../hooks/useTask';
import type { Entry } from '../../vault/model/entry';
import { DeleteEntriesDialog } from '../entry/DeleteEntriesDialog';
import { useSnackbar } from '../ui/feedback/Snackbar';
import { useAnnouncement } from '../ui/feedback/useAnnouncement';
import { CapsuleButton } from '../ui/inputs/CapsuleButton';
import { Capsule } from '../ui/layout/Capsule';
import { useAndroidBack } from '../ui/overlays/useAndroidBack';

interface SelectionBarProps {
  entries: Entry[];
  onDone: () => void;
}

/** What can be done with the selected entries. It takes the tab bar's place. */
export function SelectionBar({ entries, onDone }: SelectionBarProps): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const showSnackbar = useSnackbar();
  // A sheet or dialog keeps the entries that it was opened with, whatever the list does under it.
  const [toTag, setToTag] = useState<Entry[] | null>(null);
  const [toDelete, setToDelete] = useState<Entry[] | null>(null);
  const areStarred = entries.length > 0 && entries.every(({ favorite }) => favorite);

  const star = useTask(async () => {
    await starEntries(app, entries, !areStarred);
    showSnackbar(t(areStarred ? 'selection.unstarred' : 'selection.starred'));
    onDone();
  });
  const disabled = entries.length === 0 || star.busy;

  useHiddenTabBar();
  useAndroidBack(onDone, useIsFocused());
  useAnnouncement(t('selection.count', { number: entries.length }));

  return (
    <>
      <Capsule role="toolbar" gap="xs">
        <CapsuleButton
          icon={Tag}
          label={t('roles.tags')}
          disabled={disabled}
          onPress={() => setToTag(entries)}
        />
        <CapsuleButton
          icon={areStarred ? StarOff : Star}
          label={t('list.favorites')}
          spokenLabel={t(areStarred ? 'entry.removeFavorite' : 'entry.addFavorite')}
          disabled={disabled}
          busy={star.busy}
          onPress={star.run}
        />
        <CapsuleButton
          icon={Trash2}
          tone="danger"
          label={t('common.delete')}
          disabled={disabled}
          onPress={() => setToDelete(entries)}
        />
      </Capsule>
      {toTag && <TagEntriesSheet entries={toTag} onClose={() => setToTag(null)} onSaved={onDone} />}
      {toDelete && (
        <DeleteEntriesDialog
          entries={toDelete}
          onCancel={() => setToDelete(null)}
          onDeleted={onDone}
        />
      )}
    </>
  );
}
