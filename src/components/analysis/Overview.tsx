import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { WeakCount } from './WeakCount';
import type { Analysis } from '../../analysis/analyse';
import { useApp } from '../../contexts/AppContext';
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
  if (!analysis.hasChecked) {
    return (
      <EmptyState
        icon={KeyRound}
        title={t('analysis.emptyTitle')}
        message={t(isPro ? 'analysis.emptyMessage' : 'analysis.freeScope')}
      />
    );
  }
  if (!isPro) {
    const weak = analysis.findings.filter(({ problem }) => problem === 'weak');
    return <WeakCount count={weak.length} />;
  }

  return (
    <EmptyState
      icon={ShieldCheck}
      title={t('analysis.clearTitle')}
      message={t('analysis.clearMessage')}
    />
  );
}
