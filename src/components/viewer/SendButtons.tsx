import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { saveCopyToFolder, shareCopy } from '../../actions/sendCopy';
import { useApp } from '../../contexts/AppContext';
import type { FileContent } from '../../vault/files/storedFiles';
import { useTaskWithProblem } from '../tasks/useTaskWithProblem';
import { Notice } from '../ui/feedback/Notice';
import { useSnackbar } from '../ui/feedback/Snackbar';
import { Button } from '../ui/inputs/Button';

type Way = 'share' | 'folder';

interface SendButtonsProps {
  label: string;
  disabled?: boolean;
  /** Null when the form refuses. */
  makeCopy: () => Promise<FileContent | null>;
  onSaved: () => void;
}

export function SendButtons({ label, disabled, makeCopy, onSaved }: SendButtonsProps): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const showSnackbar = useSnackbar();
  const [lastWay, setLastWay] = useState<Way>();

  async function send(way: Way): Promise<void> {
    setLastWay(way);
    const copy = await makeCopy();
    if (!copy) return;
    if (way === 'share') {
      await shareCopy(app, label, copy);
    } else if (await saveCopyToFolder(app, label, copy)) {
      showSnackbar(t('send.saved'));
      onSaved();
    }
  }
  const { run, busy, problem } = useTaskWithProblem(send, () => t('send.failed'));

  return (
    <>
      {problem && <Notice tone="danger" message={problem} />}
      <Button
        label={t('exportBackup.share')}
        icon={Share}
        disabled={disabled}
        busy={busy && lastWay === 'share'}
        onPress={() => run('share')}
      />
      {app.services.files.offersSaveToFolder && (
        <Button
          label={t('exportBackup.saveToFolder')}
          icon={FolderDown}
          variant="secondary"
          submits
          disabled={disabled}
          busy={busy && lastWay === 'folder'}
          onPress={() => run('folder')}
        />
      )}
    </>
  );
}
