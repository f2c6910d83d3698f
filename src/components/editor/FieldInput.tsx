import type { ReactNode } from 'react';

import { DateInput } from './DateInput';
import { ValueInput, type ValueInputProps } from './ValueInput';
import { WifiOptionInput } from './WifiOptionInput';
import { isNote } from '../../vault/values/fieldText';
import { NoteInput } from '../notes/NoteInput';

/** Picks the input that suits the field. */
export function FieldInput(props: ValueInputProps): ReactNode {
  const { kind, role } = props.field;
  if (kind === 'date') return <DateInput {...props} />;
  if (isNote(props.field)) return <NoteInput {...props} />;
  if (role === 'wifiSecurity' || role === 'wifiHidden') return <WifiOptionInput {...props} />;
  return <ValueInput {...props} />;
}
