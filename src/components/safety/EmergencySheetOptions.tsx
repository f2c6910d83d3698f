import Check from 'lucide-react-native/icons/check';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { noteSheetKept } from '../../actions/emergencySheet';
import { printEmergencySheet } from '../../actions/print';
import { useApp } from '../../contexts/AppContext';
import { useTask } from '../../hooks/useTask';
import { useSnackbar } from '../ui/feedback/Snackbar';
import { Sheet } from '../ui/overlays/Sheet';
import { SheetOption } from '../ui/overlays/SheetOption';

export function EmergencySheetOptions({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const showSnackbar = useSnackbar();
  const print = useTask(
    () => printEmergencySheet(app),
    () => showSnackbar(t('emergencySheet.failed'), 'danger'),
  );
  const keep = useTask(() => noteSheetKept(app).then(onClose));

  return (
    <Sheet title={t('emergencySheet.title')} onClose={onClose}>
      <SheetOption
        icon={Printer}
        label={t('rescue.print')}
        description={t('emergencySheet.description')}
        onPress={print.run}
      />
      <SheetOption icon={Check} label={t('emergencySheet.confirmKept')} onPress={keep.run} />
    </Sheet>
  );
}
