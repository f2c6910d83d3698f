import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FINDING_ORDERS, type FindingOrder } from '../../../analysis/sortFindings';
import { FindingList } from '../../../components/analysis/FindingList';
import { Overview } from '../../../components/analysis/Overview';
import { useAnalysis } from '../../../components/analysis/useAnalysis';
import { SortButton } from '../../../components/ui/inputs/SortButton';
import { TabScreen } from '../../../components/ui/layout/TabScreen';
import { LockButton } from '../../../components/unlock/LockButton';
import { useIsPro } from '../../../hooks/useIsPro';

export default function AnalysisScreen(): ReactNode {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const analysis = useAnalysis();
  const [order, setOrder] = useState<FindingOrder>('weakest');
  const hasList = isPro && analysis !== null && analysis.findings.length > 0;

  return (
    <TabScreen
      title={t('analysis.title')}
      subtitle={t('analysis.subtitle')}
      actions={
        <>
          {hasList && (
            <SortButton
              orders={FINDING_ORDERS}
              chosen={order}
              labelOf={(choice) => t(`analysis.orders.${choice}`)}
              onChoose={setOrder}
            />
          )}
          <LockButton />
        </>
      }
      scroll={!hasList}
    >
      {hasList ? (
        <FindingList open={analysis.open} dismissed={analysis.dismissed} order={order} />
      ) : (
        <Overview analysis={analysis} isPro={isPro} />
      )}
    </TabScreen>
  );
}
