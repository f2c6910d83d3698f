import FileX from 'lucide-react-native/icons/file-x';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LackingFiles } from './LackingFiles';
import type { LackingFile } from '../../backup/carriedFiles';
import { CancelledError } from '../../lib/progress';
import { Dialog } from '../ui/overlays/Dialog';

interface Question {
  files: LackingFile[];
  accept(): void;
  decline(): void;
}

export interface LackingFilesQuestion {
  dialog: ReactNode;
  /** Rejects with `CancelledError` unless the user agrees to restore without these files. */
  ask(files: LackingFile[]): Promise<void>;
}

export function useLackingFilesQuestion(): LackingFilesQuestion {
  const { t } = useTranslation();
  const [question, setQuestion] = useState<Question | null>(null);

  // A screen that closes unanswered must not leave the restore waiting.
  useEffect(() => question?.decline, [question]);

  function ask(files: LackingFile[]): Promise<void> {
    return new Promise<void>((accept, reject) =>
      setQuestion({ files, accept, decline: () => reject(new CancelledError()) }),
    ).finally(() => setQuestion(null));
  }

  const dialog = question && (
    <Dialog
      icon={FileX}
      tone="warning"
      title={t('importBackup.lackingTitle')}
      message={t('importBackup.lackingFiles')}
      confirmLabel={t('importBackup.restoreRest')}
      onConfirm={question.accept}
      onCancel={question.decline}
    >
      <LackingFiles files={question.files} />
    </Dialog>
  );
  return { dialog, ask };
}
