import { type ReactNode } from 'react';

import { FieldView, type FieldViewProps } from '../entry/FieldView';

export function NoteField({ entryId, ...props }: FieldViewProps & { entryId: string }): ReactNode {
  return <FieldView {...props} />;
}
