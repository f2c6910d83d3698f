import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useApp } from '../../contexts/AppContext';

const PAUSE_MS = 1000;

/** Sets the edit aside at each pause in typing, so that it outlasts a flat battery too. */
export function SetAsideWhileTyping(): null {
  const { editor } = useApp();
  const draft = useStore(editor, (state) => state.draft);

  useEffect(() => {
    const timer = setTimeout(editor.setAside, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [draft, editor]);

  return null;
}
