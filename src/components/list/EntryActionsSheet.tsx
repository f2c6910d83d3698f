import CopyPlus from 'lucide-react-native/icons/copy-plus';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import Star from 'lucide-react-native/icons/star';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CopyOptions } from './CopyOptions';
import { type Entry } from '../../vault/model/entry';
import { DeleteEntriesDialog } from '../entry/DeleteEntriesDialog';
import { useEntryActions } from '../entry/useEntryActions';
import { Sheet } from '../ui/overlays/Sheet';
import { SheetOption } from '../ui/overlays/SheetOption';

interface EntryActionsSheetProps {
  entry: Entry;
  onSelect: () => void;
  onClose: () => void;
}

/** What a long press on a row offers. */
export function EntryActionsSheet({ entry, onSelect, onClose }: EntryActionsSheetProps): ReactNode {
  const { t } = useTranslation();
  const { edit, duplicate, addAnother, toggleFavorite, favoriteLabel } = useEntryActions(entry);
  const [isDeleting, setDeleting] = useState(false);

  function closeAnd(action: () => void): void {
    onClose();
    action();
  }

  if (isDeleting)
    return <DeleteEntriesDialog entries={[entry]} onCancel={onClose} onDeleted={onClose} />;
  return (
    <Sheet title={entry.title} onClose={onClose}>
      <CopyOptions entry={entry} onClose={onClose} />
      <SheetOption icon={Star} label={favoriteLabel} onPress={() => closeAnd(toggleFavorite)} />
      <SheetOption icon={Pencil} label={t('entry.edit')} onPress={() => closeAnd(edit)} />
      <SheetOption
        icon={CopyPlus}
        label={t('entry.duplicate')}
        onPress={() => closeAnd(duplicate)}
      />
      <SheetOption
        icon={SquarePlus}
        label={t('entry.addAnother')}
        onPress={() => closeAnd(addAnother)}
      />
      <SheetOption
        icon={ListChecks}
        label={t('selection.startHere')}
        onPress={() => closeAnd(onSelect)}
      />
      <SheetOption
        danger
        icon={Trash2}
        label={t('entry.delete')}
        onPress={() => setDeleting(true)}
      />
    </Sheet>
  );
}
