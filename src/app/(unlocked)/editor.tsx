import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { EntryForm } from '../../components/editor/EntryForm';
import { SaveBar } from '../../components/editor/SaveBar';
import { TemplateChooser } from '../../components/editor/TemplateChooser';
import { NoteEntryEditor } from '../../components/notes/NoteEntryEditor';
import { Notice } from '../../components/ui/feedback/Notice';
import { Screen } from '../../components/ui/layout/Screen';
import { DiscardGuard } from '../../components/unsavedEdit/DiscardGuard';
import { SetAsideWhileTyping } from '../../components/unsavedEdit/SetAsideWhileTyping';
import { useApp } from '../../contexts/AppContext';
import { mainNoteOf } from '../../vault/notes/mainNote';

export default function EditorScreen(): ReactNode {
  const { t } = useTranslation();
  const { editor } = useApp();
  const isNew = useStore(editor, ({ draft }) => !draft?.base);
  const hasDraft = useStore(editor, ({ draft }) => draft !== null);
  const isResumed = useStore(editor, (state) => state.isResumed);
  const noteId = useStore(
    editor,
    ({ draft }) => draft && mainNoteOf(draft.category, draft.fields)?.id,
  );

  useEffect(() => () => void editor.close(), [editor]);

  if (!hasDraft) return <TemplateChooser />;

  const title = t(isNew ? 'editor.newTitle' : 'editor.editTitle');
  const notice = isResumed && <Notice message={t('editor.restored')} />;

  return (
    <>
      {noteId ? (
        <NoteEntryEditor title={title} noteId={noteId}>
          {notice}
        </NoteEntryEditor>
      ) : (
        <Screen title={title} onBack={router.back} footer={<SaveBar />}>
          {notice}
          <EntryForm />
        </Screen>
      )}
      <DiscardGuard />
      <SetAsideWhileTyping />
    </>
  );
}
