import { type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { FieldEditor } from './FieldEditor';
import { useApp } from '../../contexts/AppContext';
import { inputFields } from '../../vault/editing/draft';
import { useInBatches } from '../entry/useInBatches';

const INPUTS_PER_SCREEN = 12;

/** Watches only the fields' IDs, so that typing in one field renders no other. */
export function FieldInputs({ without }: { without?: string }): ReactNode {
  const ids = useStore(
    useApp().editor,
    useShallow(({ draft }) => (draft ? inputFields(draft).map(({ id }) => id) : [])),
  );
  const drawn = useInBatches(ids, INPUTS_PER_SCREEN);

  return drawn.filter((id) => id !== without).map((id) => <FieldEditor key={id} id={id} />);
}
