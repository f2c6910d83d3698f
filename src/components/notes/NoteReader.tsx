import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoteCover } from './NoteCover';
import { NoteText } from './NoteText';
import { useNoteReveal } from './RevealedNotes';
import type { Entry, Field } from '../../vault/model/entry';
import { ConflictNotice } from '../compare/ConflictNotice';
import type { Action } from '../entry/ActionSheet';
import { HeaderMenu } from '../entry/HeaderMenu';
import { largeTypeAction } from '../entry/largeTypeAction';
import { useCopyAction } from '../entry/useCopyAction';
import { IconButton } from '../ui/inputs/IconButton';
import { RevealButton } from '../ui/inputs/RevealButton';
import { Column } from '../ui/layout/Column';
import { Screen } from '../ui/layout/Screen';
import { useIsNarrow } from '../ui/layout/useIsNarrow';

interface NoteReaderProps {
  entry: Entry;
  note: Field;
  onBack?: () => void;
  onEdit: () => void;
  /** These follow the note's own in the header's menu. */
  moreActions?: Action[];
  /** Goes at the end of the page. */
  children?: ReactNode;
}

/** A note on the whole screen. A hidden one is not rendered at all until it is revealed. */
export function NoteReader({
  entry,
  note,
  onBack,
  onEdit,
  moreActions = [],
  children,
}: NoteReaderProps): ReactNode {
  const { t } = useTranslation();
  const copy = useCopyAction(note);
  const [isRevealed, setRevealed] = useNoteReveal(entry.id, note.id);
  const { label } = note;
  const isShown = isRevealed || !note.hidden;
  const canHide = note.hidden && isRevealed;
  const hasRoomForEye = !useIsNarrow();
  const hide = (): void => setRevealed(false);

  const menu = [copy, largeTypeAction(t, entry.id, note, isShown), ...moreActions];
  if (canHide && !hasRoomForEye)
    menu.unshift({ icon: EyeOff, label: t('common.hide', { label }), onPress: hide });

  const actions = (
    <>
      {canHide && hasRoomForEye && <RevealButton label={label} isRevealed onPress={hide} />}
      <IconButton icon={Pencil} label={t('entry.edit')} onPress={onEdit} />
      <HeaderMenu title={entry.title} actions={menu} />
    </>
  );

  return (
    <Screen paper title={entry.title} onBack={onBack} actions={actions}>
      <ConflictNotice entry={entry} />
      <Column style={{ flexGrow: 1 }}>
        {isShown ? (
          <NoteText entryId={entry.id} note={note} />
        ) : (
          <NoteCover label={label} onReveal={() => setRevealed(true)} copy={copy} />
        )}
      </Column>
      {children}
    </Screen>
  );
}
