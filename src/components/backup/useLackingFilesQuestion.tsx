import FileX from 'lucide-react-native/icons/file-x';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LackingFiles } from './LackingFiles';
import type { LackingFile } from '../../backup/carriedFiles';
import { CancelledError } from '../../lib/progress';
import { useQuestion } from '../tasks/useQuestion';
import { Dialog } from '../ui/overlays/Dialog';

interface LackingFilesQuestion {
  dialog: ReactNode;
  /** Rejects with `CancelledError` unless the user agrees to restore without these files. */
  ask(files: LackingFile[]): Promise<void>;
}

export function useLackingFilesQuestion(): LackingFilesQuestion {
  const { t } = useTranslation();
  const question = useQuestion<LackingFile[]>();
  const { open } = question;

  async function ask(files: LackingFile[]): Promise<void> {
    if (!(await question.ask(files))) throw new CancelledError();
  }

  const dialog = open && (
    <Dialog
      icon={FileX}
      tone="warning"
      title={t('importBackup.lackingTitle')}
      message={t('importBackup.lackingFiles')}
      confirmLabel={t('importBackup.restoreRest')}
      onConfirm={() => open.answer(true)}
      onCancel={() => open.answer(false)}
    >
      <LackingFiles files={open.subject} />
    </Dialog>
  );
  return { dialog, ask };
}
