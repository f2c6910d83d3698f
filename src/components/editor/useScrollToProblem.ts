import { type RefObject, use, useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';

import { useApp } from '../../contexts/AppContext';
import type { EditorState } from '../../store/editorStore';
import { ScrollToInputContext } from '../ui/layout/PageScroll';

export const TITLE = Symbol('title');

/** The title, or a field's ID. */
type InputId = typeof TITLE | string;

/** A ref for an input, which comes into view when Save is refused and it has the first problem. */
export function useScrollToProblem(id: InputId): RefObject<TextInput | null> {
  const { editor } = useApp();
  const scrollToInput = use(ScrollToInputContext);
  const input = useRef<TextInput>(null);

  useEffect(
    () =>
      editor.subscribe((state, previous) => {
        // Typing renews the problems too, but only Save does so for an unchanged draft.
        const wasRefused = state.problems !== previous.problems && state.draft === previous.draft;
        if (wasRefused && firstWithProblem(state) === id) scrollToInput?.(input.current);
      }),
    [editor, id, scrollToInput],
  );

  return input;
}

function firstWithProblem({ draft, problems }: EditorState): InputId | undefined {
  if (problems?.title) return TITLE;
  return draft?.fields.find((field) => problems?.fields[field.id])?.id;
}
