import { router } from 'expo-router';
import { type ReactNode } from 'react';

import { CodeChecklist } from './CodeChecklist';
import { FieldView } from './FieldView';
import { OneTimeKeyField } from './OneTimeKeyField';
import type { Field } from '../../vault/model/entry';
import { isNote } from '../../vault/values/fieldText';
import { isOneTimeKey } from '../../vault/values/oneTimeKey';
import { hasCodes } from '../../vault/values/recoveryCodes';
import { isSeedPhrase } from '../../vault/values/seedPhrase';
import { NoteField } from '../notes/NoteField';

/** A field of a live entry, in the form that suits its value. */
export function EntryField({ entryId, field }: { entryId: string; field: Field }): ReactNode {
  function openLargeType({ id: fieldId }: Field, isShown: boolean): void {
    const start = isShown ? 'shown' : 'masked';
    router.navigate({ pathname: '/large-type', params: { entryId, fieldId, start } });
  }

  const props = { field, onLargeType: openLargeType };
  if (isSeedPhrase(field)) return <FieldView {...props} />;
  if (hasCodes(field)) return <CodeChecklist entryId={entryId} {...props} />;
  if (isOneTimeKey(field)) return <OneTimeKeyField entryId={entryId} {...props} />;
  if (isNote(field)) return <NoteField entryId={entryId} {...props} />;
  return <FieldView {...props} />;
}
