import { router } from 'expo-router';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Copy from 'lucide-react-native/icons/copy';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoteCover } from './NoteCover';
import { NoteText } from './NoteText';
import { useNoteReveal } from './RevealedNotes';
import { useCopy } from '../../hooks/useCopy';
import { useOnLeave } from '../../hooks/useOnLeave';
import type { Entry, Field } from '../../vault/model/entry';
import { ConflictNotice } from '../compare/ConflictNotice';
import { IconButton } from '../ui/inputs/IconButton';
import { RevealButton } from '../ui/inputs/RevealButton';
import { Column } from '../ui/layout/Column';
import { Screen } from '../ui/layout/Screen';
import { useIsNarrow } from '../ui/layout/useIsNarrow';
import { Sheet } from '../ui/overlays/Sheet';
import { SheetOption } from '../ui/overlays/SheetOption';

interface NoteReaderProps {
  entry: Entry;
  note: Field;
  onBack?: () => void;
  onEdit: () => void;
  /** More for the sheet of options. */
  options?: ReactNode;
  /** Goes at the end of the page. */
  children?: ReactNode;
}

/** A note on the whole screen. A hidden one is not rendered at all until it is revealed. */
export function NoteReader({
  entry,
  note,
  onBack,
  onEdit,
  options,
  children,
}: NoteReaderProps): ReactNode {
  const { t } = useTranslation();
  const copy = useCopy();
  const [isRevealed, setRevealed] = useNoteReveal(entry.id, note.id);
  const [isSheetOpen, setSheetOpen] = useState(false);
  const { label } = note;
  const isShown = isRevealed || !note.hidden;
  const canHide = note.hidden && isRevealed;
  const hasRoomForEye = !useIsNarrow();
  useOnLeave(() => setSheetOpen(false));

  function hide(): void {
    setSheetOpen(false);
    setRevealed(false);
  }

  function copyNote(): void {
    setSheetOpen(false);
    void copy(note.value);
  }

  function openLargeType(): void {
    const params = { entryId: entry.id, fieldId: note.id, start: isShown ? 'shown' : 'masked' };
    router.navigate({ pathname: '/large-type', params });
  }

  const actions = (
    <>
      {canHide && hasRoomForEye && <RevealButton label={label} isRevealed onPress={hide} />}
      <IconButton icon={Pencil} label={t('entry.edit')} onPress={onEdit} />
      <IconButton
        icon={EllipsisVertical}
        label={t('editor.options', { label })}
        onPress={() => setSheetOpen(true)}
      />
    </>
  );

  return (
    <Screen paper title={entry.title} onBack={onBack} actions={actions}>
      <ConflictNotice entry={entry} />
      <Column style={{ flexGrow: 1 }}>
        {isShown ? (
          <NoteText entryId={entry.id} note={note} />
        ) : (
          <NoteCover label={label} onReveal={() => setRevealed(true)} onCopy={copyNote} />
        )}
      </Column>
      {children}
      {isSheetOpen && (
        <Sheet title={entry.title} onClose={() => setSheetOpen(false)}>
          {canHide && !hasRoomForEye && (
            <SheetOption icon={EyeOff} label={t('common.hide', { label })} onPress={hide} />
          )}
          <SheetOption icon={Copy} label={t('common.copy', { label })} onPress={copyNote} />
          <SheetOption
            icon={ALargeSmall}
            label={t('largeType.open', { label })}
            onPress={openLargeType}
          />
          {options}
        </Sheet>
      )}
    </Screen>
  );
}
