import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { countFields, type Finding } from '../../analysis/findings';
import { Badge } from '../ui/feedback/Badge';
import { Row } from '../ui/layout/Row';
import { SummaryCard } from '../ui/layout/SummaryCard';

export const Totals = memo(function Totals({ findings }: { findings: Finding[] }): ReactNode {
  const { t, i18n } = useTranslation();
  const { passwords, pins, runningOut } = countFields(findings);

  return (
    <SummaryCard
      icon={ShieldAlert}
      label={t('analysis.needAttention')}
      figure={(passwords + pins + runningOut).toLocaleString(i18n.language)}
    >
      <Row wrap gap="sm">
        {passwords > 0 && (
          <Badge tone="danger" label={t('analysis.passwordCount', { count: passwords })} />
        )}
        {pins > 0 && <Badge tone="danger" label={t('analysis.pinCount', { count: pins })} />}
        {runningOut > 0 && (
          <Badge tone="warning" label={t('analysis.runningOutCount', { total: runningOut })} />
        )}
      </Row>
    </SummaryCard>
  );
});
