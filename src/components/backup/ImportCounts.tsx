import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportPlan } from '../../backup/importPlan';
import { CountRow } from '../import/CountRow';

export function ImportCounts({ plan }: { plan: ImportPlan }): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <CountRow label={t('import.added')} count={plan.added.length} />
      <CountRow label={t('importBackup.overwritten')} count={plan.overwritten.length} />
      <CountRow label={t('importBackup.removed')} count={plan.removed.length} />
    </>
  );
}
