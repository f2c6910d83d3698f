import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import Star from 'lucide-react-native/icons/star';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryContents } from './EntryContents';
import { FilledStar } from './FilledStar';
import { HeaderMenu } from './HeaderMenu';
import { useEntryActions } from './useEntryActions';
import { useEntryMenu } from './useEntryMenu';
import { shownFields, type Entry } from '../../vault/model/entry';
import { mainNoteOf } from '../../vault/notes/mainNote';
import { wifiCodeOf } from '../../vault/values/wifiCode';
import { ConflictNotice } from '../compare/ConflictNotice';
import { NoteEntry } from '../notes/NoteEntry';
import { Button } from '../ui/inputs/Button';
import { IconButton } from '../ui/inputs/IconButton';
import { Screen } from '../ui/layout/Screen';
import { useIsNarrow } from '../ui/layout/useIsNarrow';

interface EntryDetailProps {
  entry: Entry;
  onBack?: () => void;
  onDeleted?: () => void;
  /** Goes at the end of the page. */
  children?: ReactNode;
}

export function EntryDetail({ entry, onBack, onDeleted, children }: EntryDetailProps): ReactNode {
  const { t } = useTranslation();
  const params = { entryId: entry.id };
  const note = mainNoteOf(entry.category, shownFields(entry));

  if (note) {
    return (
      <NoteEntry entry={entry} note={note} onBack={onBack} onDeleted={onDeleted}>
        {children}
      </NoteEntry>
    );
  }

  return (
    <Screen
      title={entry.title}
      onBack={onBack}
      actions={<HeaderButtons entry={entry} onDeleted={onDeleted} />}
    >
      <ConflictNotice entry={entry} />
      <EntryContents entry={entry}>
        {wifiCodeOf(entry) !== null && (
          <Button
            label={t('wifi.open')}
            icon={QrCodeIcon}
            onPress={() => router.navigate({ pathname: '/wifi-code', params })}
          />
        )}
      </EntryContents>
      {children}
    </Screen>
  );
}

function HeaderButtons({
  entry,
  onDeleted,
}: Pick<EntryDetailProps, 'entry' | 'onDeleted'>): ReactNode {
  const { t } = useTranslation();
  const { edit, toggleFavorite, favoriteLabel } = useEntryActions(entry);
  const menu = useEntryMenu(entry, onDeleted);
  // The menu has the star too.
  const hasRoomForStar = !useIsNarrow();

  return (
    <>
      {hasRoomForStar && (
        <IconButton
          icon={entry.favorite ? FilledStar : Star}
          tone={entry.favorite ? 'warning' : 'secondary'}
          label={favoriteLabel}
          onPress={toggleFavorite}
        />
      )}
      <IconButton icon={Pencil} label={t('entry.edit')} onPress={edit} />
      <HeaderMenu title={entry.title} actions={menu.actions} />
      {menu.dialog}
    </>
  );
}
