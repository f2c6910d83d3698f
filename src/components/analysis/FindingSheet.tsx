import BellOff from 'lucide-react-native/icons/bell-off';
import Eye from 'lucide-react-native/icons/eye';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { adviceFor, badgeFor, exactReasonFor } from './findingWords';
import type { Finding } from '../../analysis/findings';
import { useApp } from '../../contexts/AppContext';
import { useReveal } from '../../hooks/useReveal';
import { useTask } from '../../hooks/useTask';
import { Badge } from '../ui/feedback/Badge';
import { Notice } from '../ui/feedback/Notice';
import { useSnackbar } from '../ui/feedback/Snackbar';
import { Row } from '../ui/layout/Row';
import { Sheet } from '../ui/overlays/Sheet';
import { SheetOption } from '../ui/overlays/SheetOption';
import { Text } from '../ui/text/Text';

interface FindingSheetProps {
  finding: Finding;
  isDismissed: boolean;
  onClose: () => void;
}

/** What to do about a finding, and the way to dismiss it or bring it back. */
export function FindingSheet({ finding, isDismissed, onClose }: FindingSheetProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { analysis } = useApp();
  const showSnackbar = useSnackbar();
  // The exact reason narrows a PIN down, so it is hidden like a value.
  const [isReasonShown, setReasonShown] = useReveal();

  const dismiss = useTask(async () => {
    await analysis.dismiss(finding);
    onClose();
    showSnackbar(t('analysis.wasDismissed'));
  });
  const bringBack = useTask(async () => {
    await analysis.bringBack(finding);
    onClose();
  });

  return (
    <Sheet title={finding.subject.title} onClose={onClose}>
      <Row wrap gap="sm">
        <Text tone="muted">{finding.subject.label}</Text>
        <Badge {...badgeFor(finding, t, i18n.language)} />
      </Row>
      <Text>{adviceFor([finding], t)}</Text>
      {finding.problem === 'pins' &&
        (isReasonShown ? (
          <Notice announced message={exactReasonFor(finding, t)} />
        ) : (
          <SheetOption
            icon={Eye}
            label={t('analysis.showWhy')}
            description={t('analysis.showWhyHint')}
            onPress={() => setReasonShown(true)}
          />
        ))}
      {isDismissed ? (
        <SheetOption icon={RotateCcw} label={t('analysis.bringBack')} onPress={bringBack.run} />
      ) : (
        <SheetOption
          icon={BellOff}
          label={t('analysis.dismiss')}
          description={t('analysis.dismissHint')}
          onPress={dismiss.run}
        />
      )}
    </Sheet>
  );
}
