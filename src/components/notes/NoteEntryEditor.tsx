import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { NoteWriter } from './NoteWriter';
import { useApp } from '../../contexts/AppContext';
import { EntryForm } from '../editor/EntryForm';
import { SaveBar } from '../editor/SaveBar';
import { Button } from '../ui/inputs/Button';
import { SettingSwitch } from '../ui/inputs/SettingSwitch';
import { Screen } from '../ui/layout/Screen';

type Page = 'note' | 'details';

interface NoteEntryEditorProps {
  title: string;
  noteId: string;
  /** Goes at the start of the page. */
  children?: ReactNode;
}

/** The editor of a Note entry has two pages: the note, and the rest of the form. */
export function NoteEntryEditor({ title, noteId, children }: NoteEntryEditorProps): ReactNode {
  const { t } = useTranslation();
  const { editor } = useApp();
  const isHidden = useStore(
    editor,
    ({ draft }) => !!draft?.fields.find(({ id }) => id === noteId)?.hidden,
  );
  const [page, setPage] = useState<Page>('note');

  function turnToFaultyField(): void {
    const problems = editor.getState().problems?.fields ?? {};
    if (problems[noteId]) setPage('note');
    else if (Object.values(problems).some(Boolean)) setPage('details');
  }

  const saveBar = <SaveBar onRefused={turnToFaultyField} />;

  const turnPage = (
    <Button
      variant="secondary"
      size="small"
      inBar
      label={t(page === 'note' ? 'notes.details' : 'categories.note')}
      onPress={() => setPage(page === 'note' ? 'details' : 'note')}
    />
  );

  if (page === 'note') {
    return (
      <NoteWriter withTitleInput noteId={noteId} title={title} actions={turnPage} finish={saveBar}>
        {children}
      </NoteWriter>
    );
  }
  return (
    <Screen title={title} onBack={router.back} actions={turnPage} footer={saveBar}>
      <EntryForm without={noteId} />
      <SettingSwitch
        title={t('notes.keepHidden')}
        description={t('editor.hiddenDescription')}
        value={isHidden}
        onChange={(hidden) => editor.changeField(noteId, { hidden })}
      />
    </Screen>
  );
}
