import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { FileStrip } from './FileStrip';
import { useApp } from '../../contexts/AppContext';
import { isFileField } from '../../vault/model/fileRef';
import { Section } from '../ui/layout/Section';

/** The files of the entry in the editor. */
export function DraftFiles(): ReactNode {
  const { t } = useTranslation();
  const { editor } = useApp();
  const entryId = useStore(editor, ({ draft }) => draft?.id);
  const files = useStore(
    editor,
    useShallow(({ draft }) => draft?.fields.filter(isFileField) ?? []),
  );
  if (!entryId) return null;

  return (
    <Section title={t('files.title')}>
      <FileStrip invites files={files} owner={{ entryId, isDraft: true }} />
    </Section>
  );
}
