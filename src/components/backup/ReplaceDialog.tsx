import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportCounts } from './ImportCounts';
import type { Comparison } from '../../backup/compare';
import { planReplace } from '../../backup/importPlan';
import { Dialog } from '../ui/overlays/Dialog';

interface ReplaceDialogProps {
  comparison: Comparison;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ReplaceDialog({ comparison, onConfirm, onCancel }: ReplaceDialogProps): ReactNode {
  const { t } = useTranslation();
  const plan = useMemo(() => planReplace(comparison), [comparison]);

  return (
    <Dialog
      icon={TriangleAlert}
      tone="danger"
      title={t('importBackup.replaceTitle')}
      message={t('importBackup.replaceMessage')}
      confirmLabel={t('importBackup.confirmReplace')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      <ImportCounts plan={plan} />
    </Dialog>
  );
}
