import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';

import { NoteReader } from './NoteReader';
import { shownFields, type Entry, type Field } from '../../vault/model/entry';
import { EntryField } from '../entry/EntryField';
import { EntryHeading } from '../entry/EntryHeading';
import { FieldCards } from '../entry/FieldCards';
import { FilledStar } from '../entry/FilledStar';
import { ManageEntry } from '../entry/ManageEntry';
import { useEntryActions } from '../entry/useEntryActions';
import { Divider } from '../ui/layout/Divider';
import { SheetOption } from '../ui/overlays/SheetOption';

interface NoteEntryProps {
  entry: Entry;
  note: Field;
  onBack?: () => void;
  onDeleted?: () => void;
  /** Goes at the end of the page. */
  children?: ReactNode;
}

/** An entry of the Note category. Its note is the page, and whatever else it holds follows. */
export function NoteEntry({ entry, note, onBack, onDeleted, children }: NoteEntryProps): ReactNode {
  const { edit, toggleFavorite, favoriteLabel } = useEntryActions(entry);
  const rest = { ...entry, fields: entry.fields.filter(({ id }) => id !== note.id) };

  const options = (
    <>
      <SheetOption
        icon={entry.favorite ? FilledStar : Star}
        label={favoriteLabel}
        onPress={toggleFavorite}
      />
      <ManageEntry inSheet entry={entry} onDeleted={onDeleted} />
    </>
  );

  return (
    <NoteReader entry={entry} note={note} onBack={onBack} onEdit={edit} options={options}>
      {shownFields(rest).length > 0 && (
        <FieldCards
          entry={rest}
          renderField={(field) => <EntryField entryId={entry.id} field={field} />}
        />
      )}
      <Divider />
      <EntryHeading entry={entry} />
      {children}
    </NoteReader>
  );
}
