import type { ReactNode } from 'react';

import { NoteLine } from './NoteLine';
import { useApp } from '../../contexts/AppContext';
import { useTheme } from '../../contexts/ThemeContext';
import type { Field } from '../../vault/model/entry';
import { boxesOf, withBoxSet, type Box } from '../../vault/notes/checkboxes';
import { shownLines } from '../../vault/notes/lines';
import { Column } from '../ui/layout/Column';
import { directionOf } from '../ui/text/directionOf';

/** A stored note, line by line, with boxes that tick. */
export function NoteText({ entryId, note }: { entryId: string; note: Field }): ReactNode {
  const { isRtl } = useTheme();
  const { vault } = useApp();
  const lines = shownLines(note.value);
  // The x of a ticked box is no letter of the note's.
  const direction = directionOf(lines.map(({ text }) => text).join(''));
  const boxes = new Map(boxesOf(note).map((box) => [box.lineIndex, box]));

  function toggle({ key, isTicked }: Box): Promise<void> {
    return vault.mark(entryId, (stored) => withBoxSet(stored, note.id, key, !isTicked));
  }

  return (
    <Column gap="xxs">
      {lines.map((line, index) => (
        <NoteLine
          key={index}
          line={line}
          direction={direction ?? (isRtl ? 'rtl' : 'ltr')}
          box={boxes.get(index)}
          onToggle={toggle}
        />
      ))}
    </Column>
  );
}
