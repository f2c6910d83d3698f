import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { openCompare } from './openCompare';
import { keepCopy } from '../../actions/settleConflict';
import { useApp } from '../../contexts/AppContext';
import { useTask } from '../../hooks/useTask';
import { isConflictCopy } from '../../vault/merge/conflictCopy';
import { findTwins } from '../../vault/merge/twins';
import type { Entry } from '../../vault/model/entry';
import { Notice } from '../ui/feedback/Notice';

/** On either twin of a conflict, and on a copy whose entry was deleted. */
export function ConflictNotice({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const hasTwin = useStore(app.vault, ({ entries }) => findTwins(entries, entry) !== null);
  const isLoaded = useStore(app.vault, ({ status }) => status === 'loaded');
  const keep = useTask(() => keepCopy(app, entry, null));

  if (hasTwin) {
    const action = { label: t('compare.title'), onPress: () => openCompare(entry.id) };
    return <Notice tone="warning" message={t('compare.notice')} action={action} />;
  }
  if (!isLoaded || !isConflictCopy(entry)) return null;
  return (
    <Notice message={t('compare.alone')} action={{ label: t('compare.keep'), onPress: keep.run }} />
  );
}
