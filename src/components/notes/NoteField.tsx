import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoteText } from './NoteText';
import { useNoteReveal } from './RevealedNotes';
import { useCopy } from '../../hooks/useCopy';
import type { Field } from '../../vault/model/entry';
import { ValueRow } from '../entry/ValueRow';
import { IconButton } from '../ui/inputs/IconButton';
import { Column } from '../ui/layout/Column';

/** A note among an entry's other fields. */
export function NoteField({ entryId, field }: { entryId: string; field: Field }): ReactNode {
  const { t } = useTranslation();
  const copy = useCopy();
  const { id: fieldId, label } = field;
  const [isRevealed, setRevealed] = useNoteReveal(entryId, fieldId);
  const isShown = isRevealed || !field.hidden;

  const buttons = (
    <>
      {' '}
      <IconButton
        icon={Maximize2}
        tone="muted"
        label={t('notes.open', { label })}
        onPress={() => router.navigate({ pathname: '/note', params: { entryId, fieldId } })}
      />
      <IconButton
        icon={Copy}
        tone="accent"
        label={t('common.copy', { label })}
        onPress={() => copy(field.value)}
      />
    </>
  );

  return (
    <Column gap="xs">
      <ValueRow
        label={label}
        hidden={field.hidden}
        isRevealed={isRevealed}
        onReveal={setRevealed}
        buttons={buttons}
      />
      {isShown && <NoteText entryId={entryId} note={field} />}
    </Column>
  );
}
