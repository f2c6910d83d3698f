import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCopy } from '../../hooks/useCopy';
import { shownFields, type Entry } from '../../vault/model/entry';
import { textToCopy } from '../../vault/values/fieldText';
import { DeleteEntryDialog } from '../entry/DeleteEntryDialog';
import { useEntryActions } from '../entry/useEntryActions';
import { Sheet } from '../ui/overlays/Sheet';
import { SheetOption } from '../ui/overlays/SheetOption';

const MAX_COPY_OPTIONS = 3;

/** What a long press on a row offers. */
export function EntryActionsSheet({
  entry,
  onClose,
}: {
  entry: Entry;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const copy = useCopy();
  const { edit, toggleFavorite, favoriteLabel } = useEntryActions(entry);
  const [isDeleting, setDeleting] = useState(false);
  const secrets = shownFields(entry).filter(({ hidden }) => hidden);

  function closeAnd(action: () => void): void {
    onClose();
    action();
  }

  if (isDeleting) return <DeleteEntryDialog entry={entry} onCancel={onClose} onDeleted={onClose} />;
  return (
    <Sheet title={entry.title} onClose={onClose}>
      {secrets.slice(0, MAX_COPY_OPTIONS).map((field) => (
        <SheetOption
          key={field.id}
          icon={Copy}
          label={t('common.copy', { label: field.label })}
          onPress={() => closeAnd(() => copy(textToCopy(field)))}
        />
      ))}
      <SheetOption icon={Star} label={favoriteLabel} onPress={() => closeAnd(toggleFavorite)} />
      <SheetOption icon={Pencil} label={t('entry.edit')} onPress={() => closeAnd(edit)} />
      <SheetOption
        danger
        icon={Trash2}
        label={t('entry.delete')}
        onPress={() => setDeleting(true)}
      />
    </Sheet>
  );
}
