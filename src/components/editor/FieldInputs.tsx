import { type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { FieldEditor } from './FieldEditor';
import { useApp } from '../../contexts/AppContext';
import { inputFields } from '../../vault/editing/draft';

/** Watches only the fields' IDs, so that typing in one field renders no other. */
export function FieldInputs({ without }: { without?: string }): ReactNode {
  const ids = useStore(
    useApp().editor,
    useShallow(({ draft }) => (draft ? inputFields(draft).map(({ id }) => id) : [])),
  );

  return ids.filter((id) => id !== without).map((id) => <FieldEditor key={id} id={id} />);
}
