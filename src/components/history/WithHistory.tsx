import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useApp } from '../../contexts/AppContext';
import type { EntryHistory } from '../../vault/history/history';
import { ReadFailure } from '../list/ReadFailure';
import { Loading } from '../ui/feedback/Loading';
import { Page } from '../ui/layout/Page';
import { Screen } from '../ui/layout/Screen';

interface WithHistoryProps {
  entryId: string;
  children: (history: EntryHistory) => ReactNode;
}

/** Reads an entry's kept versions for a screen, and again whenever they may have changed. */
export function WithHistory({ entryId, children }: WithHistoryProps): ReactNode {
  const { t } = useTranslation();
  const { history } = useApp();
  const changeCount = useStore(history, (state) => state.changeCount);
  const [result, setResult] = useState<EntryHistory | 'loading' | 'failed'>('loading');
  const [retries, setRetries] = useState(0);

  // The database answers in order, so an older result cannot overtake a newer one.
  useEffect(() => {
    history.read(entryId).then(setResult, () => setResult('failed'));
  }, [history, entryId, changeCount, retries]);

  if (result === 'loading') {
    return (
      <Page>
        <Loading />
      </Page>
    );
  }
  if (result === 'failed') {
    return (
      <Screen title={t('entry.versions')} onBack={router.back}>
        <ReadFailure onRetry={() => setRetries(retries + 1)} />
      </Screen>
    );
  }
  return children(result);
}
