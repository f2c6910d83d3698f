import type { ReactNode } from 'react';

import { ValueInput, type ValueInputProps } from '../editor/ValueInput';

export function NoteInput(props: ValueInputProps): ReactNode {
  return <ValueInput {...props} />;
}
