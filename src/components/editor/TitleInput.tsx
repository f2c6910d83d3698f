import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';

import { useNextKey } from './inputOrder';
import { useApp } from '../../contexts/AppContext';
import { suggestedTitle } from '../../vault/editing/newDraft';
import { TextField } from '../ui/inputs/TextField';

interface TitleInputProps {
  /** On a new entry, the first input takes the focus. */
  isFirst?: boolean;
  onNext?: () => void;
}

export function TitleInput({ isFirst = true, onNext }: TitleInputProps): ReactNode {
  const { t } = useTranslation();
  const { editor } = useApp();
  const title = useStore(editor, ({ draft }) => draft?.title ?? '');
  const suggestion = useStore(editor, ({ draft }) => (draft ? suggestedTitle(draft, t) : ''));
  const problem = useStore(editor, ({ problems }) => problems?.title);
  const input = useRef<TextInput>(null);
  const nextKey = useNextKey();

  useEffect(() => {
    const { draft, isResumed } = editor.getState();
    if (isFirst && !draft?.base && !isResumed) input.current?.focus();
  }, [editor, isFirst]);

  return (
    <TextField
      ref={input}
      label={t('editor.title')}
      value={title}
      placeholder={suggestion}
      autoCapitalize="sentences"
      onChangeText={editor.setTitle}
      error={problem && t(`problems.${problem}`)}
      {...nextKey}
      onSubmitEditing={onNext ?? nextKey.onSubmitEditing}
    />
  );
}
