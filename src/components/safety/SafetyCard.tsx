import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmergencySheetOptions } from './EmergencySheetOptions';
import { SafetyRow } from './SafetyRow';
import { useBackupSafeguard } from './useBackupSafeguard';
import { useSheetSafeguard } from './useSheetSafeguard';
import { useSyncSafeguards } from './useSyncSafeguards';
import { useTheme } from '../../contexts/ThemeContext';
import { Badge } from '../ui/feedback/Badge';
import { Card } from '../ui/layout/Card';
import { Divider } from '../ui/layout/Divider';
import { Row } from '../ui/layout/Row';
import { Text } from '../ui/text/Text';

/** Says what would bring the vault back if this device or the password were lost today. */
export function SafetyCard(): ReactNode {
  const { t } = useTranslation();
  const { space } = useTheme();
  const [offersSheet, setOffersSheet] = useState(false);
  const backup = useBackupSafeguard();
  const sync = useSyncSafeguards();
  const sheet = useSheetSafeguard(() => setOffersSheet(true));
  const safeguards = [backup, ...sync, sheet];
  const total = safeguards.filter(({ status }) => status === 'warning').length;

  return (
    <Card gap="xs" style={{ padding: space.md, paddingBottom: space.sm }}>
      <Row wrap gap="sm" justify="space-between" style={{ paddingBottom: space.xs }}>
        <Text variant="heading">{t('safety.title')}</Text>
        {total > 0 ? (
          <Badge tone="warning" label={t('safety.toDo', { total })} />
        ) : (
          <Badge tone="success" label={t('safety.allWell')} />
        )}
      </Row>
      {safeguards.map((safeguard) => (
        <Fragment key={safeguard.title}>
          <Divider />
          <SafetyRow {...safeguard} />
        </Fragment>
      ))}
      {offersSheet && <EmergencySheetOptions onClose={() => setOffersSheet(false)} />}
    </Card>
  );
}
