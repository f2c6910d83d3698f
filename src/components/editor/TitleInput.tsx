import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useApp } from '../../contexts/AppContext';
import { TextField } from '../ui/inputs/TextField';

export function TitleInput(): ReactNode {
  const { t } = useTranslation();
  const { editor } = useApp();
  const title = useStore(editor, ({ draft }) => draft?.title ?? '');
  const problem = useStore(editor, ({ problems }) => problems?.title);

  return (
    <TextField
      label={t('editor.title')}
      value={title}
      onChangeText={editor.setTitle}
      error={problem && t(`problems.${problem}`)}
    />
  );
}
