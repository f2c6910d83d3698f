import { memo, type ReactNode } from 'react';

import { CodeChecklist } from './CodeChecklist';
import { FieldView } from './FieldView';
import { OneTimeKeyField } from './OneTimeKeyField';
import type { Field } from '../../vault/model/entry';
import { isNote } from '../../vault/values/fieldText';
import { isOneTimeKey } from '../../vault/values/oneTimeKey';
import { hasCodes } from '../../vault/values/recoveryCodes';
import { isSeedPhrase } from '../../vault/values/seedPhrase';
import { NoteField } from '../notes/NoteField';

interface EntryFieldProps {
  entryId: string;
  field: Field;
  isLarge: boolean;
  /** A kept version's field cannot be ticked, and has no screens of its own. */
  isKept?: boolean;
}

function SuitedField({ entryId, field, isLarge, isKept }: EntryFieldProps): ReactNode {
  if (isKept) return <FieldView field={field} isLarge={isLarge} />;

  const props = { entryId, field };
  if (isSeedPhrase(field)) return <FieldView {...props} />;
  if (hasCodes(field)) return <CodeChecklist {...props} />;
  if (isOneTimeKey(field)) return <OneTimeKeyField {...props} />;
  if (isNote(field)) return <NoteField {...props} />;
  return <FieldView {...props} isLarge={isLarge} />;
}

/**
 * A field in the form that suits its value. Every save gives all fields new objects, so they are
 * compared by value, and only those that changed are drawn again.
 */
export const EntryField = memo(SuitedField, (a, b) => JSON.stringify(a) === JSON.stringify(b));
