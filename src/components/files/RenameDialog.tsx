import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFileTask } from './useFileTask';
import { editFiles, type FileOwner } from '../../actions/editFiles';
import { useApp } from '../../contexts/AppContext';
import { withFieldChanged } from '../../vault/editing/draft';
import { labelProblem } from '../../vault/editing/draftProblems';
import type { LabelledFile } from '../../vault/model/fileRef';
import { TextField } from '../ui/inputs/TextField';
import { Dialog } from '../ui/overlays/Dialog';

interface RenameDialogProps {
  owner: FileOwner;
  field: LabelledFile;
  onClose: () => void;
}

export function RenameDialog({ owner, field, onClose }: RenameDialogProps): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const [label, setLabel] = useState(field.label);
  const [wasSubmitted, setSubmitted] = useState(false);
  const { run, busy, notice } = useFileTask();
  const isValid = !labelProblem(label);

  async function rename(): Promise<void> {
    setSubmitted(true);
    if (!isValid) return;
    await editFiles(app, owner, (draft) => withFieldChanged(draft, field.id, { label }));
    onClose();
  }

  return (
    <Dialog
      icon={Pencil}
      title={t('files.rename')}
      confirmLabel={t('common.save')}
      busy={busy}
      onConfirm={() => run(rename)}
      onCancel={onClose}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={t('files.name')}
        value={label}
        onChangeText={setLabel}
        autoCapitalize="sentences"
        returnKeyType="done"
        onSubmitEditing={() => run(rename)}
        error={wasSubmitted && !isValid ? t('files.nameInvalid') : null}
      />
      {notice}
    </Dialog>
  );
}
