import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { TITLE, useScrollToProblem } from './useScrollToProblem';
import { useApp } from '../../contexts/AppContext';
import { TextField } from '../ui/inputs/TextField';

export function TitleInput(): ReactNode {
  const { t } = useTranslation();
  const { editor } = useApp();
  const title = useStore(editor, ({ draft }) => draft?.title ?? '');
  const problem = useStore(editor, ({ problems }) => problems?.title);
  const input = useScrollToProblem(TITLE);

  return (
    <TextField
      ref={input}
      label={t('editor.title')}
      value={title}
      onChangeText={editor.setTitle}
      error={problem && t(`problems.${problem}`)}
    />
  );
}
