import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useNoteReveal } from './RevealedNotes';
import { useApp } from '../../contexts/AppContext';
import type { DraftField } from '../../vault/editing/draft';
import { MAX_VALUE_LENGTH } from '../../vault/model/limits';

interface DraftNote {
  isRevealed: boolean;
  setRevealed(isRevealed: boolean): void;
  /** True while the text must not be rendered. An empty note has nothing to hide. */
  isCovered: boolean;
  setText(text: string): void;
  /** Why saving was refused. */
  error: string | undefined;
}

/** What the form's input and the whole-screen one share. */
export function useDraftNote({ id, hidden, value }: DraftField): DraftNote {
  const { t } = useTranslation();
  const { editor } = useApp();
  const entryId = useStore(editor, ({ draft }) => draft?.id ?? '');
  const isTooLong = useStore(editor, ({ problems }) => problems?.fields[id] === 'valueTooLong');
  const [isRevealed, setRevealed] = useNoteReveal(entryId, id);

  function setText(text: string): void {
    if (!isRevealed) setRevealed(true);
    editor.changeField(id, { value: text });
  }

  return {
    isRevealed,
    setRevealed,
    isCovered: hidden && !isRevealed && value !== '',
    setText,
    error: isTooLong ? t('notes.tooLong', { limit: MAX_VALUE_LENGTH }) : undefined,
  };
}
