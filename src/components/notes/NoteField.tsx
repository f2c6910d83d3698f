import { router } from 'expo-router';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoteText } from './NoteText';
import { useNoteReveal } from './RevealedNotes';
import type { Field } from '../../vault/model/entry';
import { FieldRow } from '../entry/FieldRow';
import { largeTypeAction } from '../entry/largeTypeAction';
import { UnderRow } from '../entry/UnderRow';

/** A note among an entry's other fields. */
export function NoteField({ entryId, field }: { entryId: string; field: Field }): ReactNode {
  const { t } = useTranslation();
  const { id: fieldId, label } = field;
  const [isRevealed, setRevealed] = useNoteReveal(entryId, fieldId);
  const isShown = isRevealed || !field.hidden;

  const wholeScreen = {
    icon: Maximize2,
    label: t('notes.open', { label }),
    onPress: () => router.navigate({ pathname: '/note', params: { entryId, fieldId } }),
  };

  return (
    <>
      <FieldRow
        field={field}
        views={[wholeScreen, largeTypeAction(t, entryId, field, isShown)]}
        isRevealed={isRevealed}
        onReveal={setRevealed}
      />
      {isShown && (
        <UnderRow>
          <NoteText entryId={entryId} note={field} />
        </UnderRow>
      )}
    </>
  );
}
