import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Totals } from './Totals';
import { WeakCount } from './WeakCount';
import { useApp } from '../../contexts/AppContext';
import type { Analysis } from '../../passwords/analysis';
import { ReadFailure } from '../list/ReadFailure';
import { EmptyState } from '../ui/feedback/EmptyState';
import { Loading } from '../ui/feedback/Loading';

interface OverviewProps {
  analysis: Analysis | null;
  isPro: boolean;
}

/** What the tab shows when it has no findings to list. */
export function Overview({ analysis, isPro }: OverviewProps): ReactNode {
  const { t } = useTranslation();
  const { vault } = useApp();
  const hasFailed = useStore(vault, ({ status }) => status === 'failed');

  if (hasFailed) return <ReadFailure onRetry={vault.reload} />;
  if (!analysis) return <Loading />;
  if (analysis.checked === 0) {
    return (
      <EmptyState
        icon={KeyRound}
        title={t('analysis.emptyTitle')}
        message={t('analysis.emptyMessage')}
      />
    );
  }
  if (!isPro) return <WeakCount count={analysis.weak.length} />;

  return (
    <>
      <Totals analysis={analysis} />
      <EmptyState
        icon={ShieldCheck}
        title={t('analysis.clearTitle')}
        message={t('analysis.clearMessage')}
      />
    </>
  );
}
