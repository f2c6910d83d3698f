import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportCounts } from './ImportCounts';
import { replaceWithBackup } from '../../actions/importBackup';
import type { BackupContents } from '../../backup/backupFile';
import type { Comparison } from '../../backup/compare';
import { planReplace, type ImportPlan } from '../../backup/importPlan';
import { useApp } from '../../contexts/AppContext';
import { useProgress } from '../../hooks/useProgress';
import { useTask } from '../../hooks/useTask';
import { Dialog } from '../ui/overlays/Dialog';

interface ReplaceDialogProps {
  contents: BackupContents;
  comparison: Comparison;
  onReplaced: (plan: ImportPlan) => void;
  onCancel: () => void;
}

export function ReplaceDialog({
  contents,
  comparison,
  onReplaced,
  onCancel,
}: ReplaceDialogProps): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const plan = useMemo(() => planReplace(comparison), [comparison]);
  const { bar, track } = useProgress(t('import.saving'));
  const replace = useTask(() =>
    track((onProgress) => replaceWithBackup(app, contents, onProgress)).then(onReplaced),
  );

  return (
    <Dialog
      icon={TriangleAlert}
      tone="danger"
      title={t('importBackup.replaceTitle')}
      message={t('importBackup.replaceMessage')}
      confirmLabel={t('importBackup.confirmReplace')}
      busy={replace.busy}
      onConfirm={replace.run}
      onCancel={onCancel}
    >
      <ImportCounts plan={plan} />
      {bar}
    </Dialog>
  );
}
