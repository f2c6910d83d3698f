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
  const [page, setPage] = usePage(noteId);

  const turnPage = (
    <Button
      variant="secondary"
      size="small"
      label={t(page === 'note' ? 'notes.details' : 'categories.note')}
      onPress={() => setPage(page === 'note' ? 'details' : 'note')}
    />
  );

  if (page === 'note') {
    return (
      <NoteWriter
        withTitleInput
        noteId={noteId}
        title={title}
        actions={turnPage}
        finish={<SaveBar />}
      >
        {children}
      </NoteWriter>
    );
  }
  return (
    <Screen title={title} onBack={router.back} actions={turnPage} footer={<SaveBar />}>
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

/** Turns by itself to the page with a field that stands in the way of saving. */
function usePage(noteId: string): [Page, (page: Page) => void] {
  const faultyPage = useStore(useApp().editor, ({ problems }): Page | null => {
    if (problems?.fields[noteId]) return 'note';
    return Object.values(problems?.fields ?? {}).some(Boolean) ? 'details' : null;
  });
  const [page, setPage] = useState<Page>('note');
  const [lastFaultyPage, setLastFaultyPage] = useState<Page | null>(null);

  if (faultyPage !== lastFaultyPage) {
    setLastFaultyPage(faultyPage);
    if (faultyPage) setPage(faultyPage);
  }
  return [page, setPage];
}
