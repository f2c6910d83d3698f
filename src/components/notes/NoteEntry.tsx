import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoteReader } from './NoteReader';
import { shownFields, type Entry, type Field } from '../../vault/model/entry';
import { EntryEnd } from '../entry/EntryEnd';
import { FieldCards } from '../entry/FieldCards';
import { RevealedFields } from '../entry/RevealedFields';
import { useEntryActions } from '../entry/useEntryActions';
import { useEntryMenu } from '../entry/useEntryMenu';
import { EntryFiles } from '../files/EntryFiles';
import { Column } from '../ui/layout/Column';
import { Divider } from '../ui/layout/Divider';
import { Text } from '../ui/text/Text';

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
  const { t } = useTranslation();
  const { edit } = useEntryActions(entry);
  const menu = useEntryMenu(entry, onDeleted);
  const rest = { ...entry, fields: entry.fields.filter(({ id }) => id !== note.id) };

  return (
    <NoteReader entry={entry} note={note} onBack={onBack} onEdit={edit} moreActions={menu.actions}>
      <EntryFiles entry={entry} />
      {shownFields(rest).length > 0 && (
        <RevealedFields>
          <FieldCards entry={rest} />
        </RevealedFields>
      )}
      <Divider />
      <Column gap="sm">
        <Text variant="overline" tone="muted" align="center">
          {t('categories.note')}
        </Text>
        <EntryEnd entry={entry} />
      </Column>
      {children}
      {menu.dialog}
    </NoteReader>
  );
}
