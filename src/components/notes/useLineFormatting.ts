import { useRef, useState } from 'react';

import type { LineKind } from '../../vault/notes/lines';
import {
  afterReturn,
  caretAt,
  kindAt,
  withKindToggled,
  type Writing,
} from '../../vault/notes/writing';
import type { InputBoxProps } from '../ui/inputs/InputBox';

interface LineFormatting {
  inputProps: Pick<InputBoxProps, 'value' | 'selection' | 'onChangeText' | 'onSelectionChange'>;
  /** Of the line that the caret is in. */
  kind: LineKind;
  toggle(kind: LineKind): void;
}

/** The input owns its caret. It is given one only along with a marker that was added or removed. */
export function useLineFormatting(text: string, setText: (text: string) => void): LineFormatting {
  const [selection, setSelection] = useState(caretAt(text.length));
  const [isPlacingCaret, setPlacingCaret] = useState(false);
  // A phone reports a keystroke's caret after its text. By then a list has moved on from there.
  const outdatedCaret = useRef<number | null>(null);
  const writing = { text, selection };

  function rewrite(next: Writing): void {
    setSelection(next.selection);
    setPlacingCaret(true);
    setText(next.text);
  }

  return {
    inputProps: {
      value: text,
      selection: isPlacingCaret ? selection : undefined,
      onChangeText(typed) {
        const continued = afterReturn(writing, typed);
        outdatedCaret.current = continued ? selection.start + 1 : null;
        if (continued) return rewrite(continued);
        setPlacingCaret(false);
        setText(typed);
      },
      onSelectionChange({ nativeEvent }) {
        const isOutdated = nativeEvent.selection.start === outdatedCaret.current;
        outdatedCaret.current = null;
        if (isOutdated) return;
        setPlacingCaret(false);
        setSelection(nativeEvent.selection);
      },
    },
    kind: kindAt(writing),
    toggle: (kind) => rewrite(withKindToggled(writing, kind)),
  };
}
