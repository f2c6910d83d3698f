import { router } from 'expo-router';
import { type ReactNode } from 'react';

import { CodeChecklist } from './CodeChecklist';
import { FieldView } from './FieldView';
import type { Field } from '../../vault/model/entry';
import { isNote } from '../../vault/values/fieldText';
import { splitCodes } from '../../vault/values/recoveryCodes';
import { NoteField } from '../notes/NoteField';

/** A field of a live entry, in the form that suits its value. */
export function EntryField({ entryId, field }: { entryId: string; field: Field }): ReactNode {
  function openLargeType({ id: fieldId }: Field, isShown: boolean): void {
    const start = isShown ? 'shown' : 'masked';
    router.navigate({ pathname: '/large-type', params: { entryId, fieldId, start } });
  }

  const props = { field, onLargeType: openLargeType };
  if (field.role === 'recoveryCodes' && splitCodes(field.value).length > 0)
    return <CodeChecklist entryId={entryId} {...props} />;
  if (isNote(field)) return <NoteField entryId={entryId} {...props} />;
  return <FieldView {...props} />;
}
