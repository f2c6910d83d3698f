import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { EntryForm } from '../../components/editor/EntryForm';
import { SaveBar } from '../../components/editor/SaveBar';
import { TemplateChooser } from '../../components/editor/TemplateChooser';
import { Notice } from '../../components/ui/feedback/Notice';
import { Screen } from '../../components/ui/layout/Screen';
import { DiscardGuard } from '../../components/unsavedEdit/DiscardGuard';
import { SetAsideWhileTyping } from '../../components/unsavedEdit/SetAsideWhileTyping';
import { useApp } from '../../contexts/AppContext';

export default function EditorScreen(): ReactNode {
  const { t } = useTranslation();
  const { editor } = useApp();
  const isNew = useStore(editor, ({ draft }) => !draft?.base);
  const hasDraft = useStore(editor, ({ draft }) => draft !== null);
  const isResumed = useStore(editor, (state) => state.isResumed);

  useEffect(() => () => void editor.close(), [editor]);

  if (!hasDraft) return <TemplateChooser />;
  return (
    <Screen
      title={t(isNew ? 'editor.newTitle' : 'editor.editTitle')}
      onBack={router.back}
      footer={<SaveBar />}
    >
      {isResumed && <Notice message={t('editor.restored')} />}
      <EntryForm />
      <DiscardGuard />
      <SetAsideWhileTyping />
    </Screen>
  );
}
