import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useWaitingFiles } from './useWaitingFiles';
import { useApp } from '../../contexts/AppContext';
import { useOpenEntry } from '../../hooks/useOpenEntry';
import { useTask } from '../../hooks/useTask';
import { isConflictCopy } from '../../vault/merge/conflictCopy';
import { findTwins } from '../../vault/merge/twins';
import { openCompare } from '../compare/openCompare';
import { CutOffQuestion } from '../rescue/CutOffQuestion';
import { CutOffUnfinished } from '../rescue/CutOffUnfinished';
import { RescueReminder } from '../rescue/RescueReminder';
import { Notice } from '../ui/feedback/Notice';

export function SyncNotices(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useApp();
  const copyIds = useStore(sync, (status) => status.copyIds);
  const wasUnlinked = useStore(sync, (status) => status.wasUnlinked);
  const waitingFiles = useWaitingFiles();
  const dismiss = useTask(() => sync.note({ wasUnlinked: false }));

  return (
    <>
      {wasUnlinked && (
        <Notice
          tone="warning"
          message={[t('sync.unlinked'), ...waitingFiles].join('\n')}
          onDismiss={dismiss.run}
        />
      )}
      <RescueReminder />
      <CutOffQuestion />
      <CutOffUnfinished />
      {copyIds.length > 0 && <CopiesNotice ids={new Set(copyIds)} />}
    </>
  );
}

/** Goes by itself once every copy has been settled or deleted. */
function CopiesNotice({ ids }: { ids: Set<string> }): ReactNode {
  const { t } = useTranslation();
  const { sync, vault } = useApp();
  const entries = useStore(vault, (state) => state.entries);
  const copies = entries.filter((entry) => ids.has(entry.id) && isConflictCopy(entry));
  const dismiss = useTask(() => sync.note({ copyIds: [] }));
  const openEntry = useOpenEntry();
  const [first] = copies;
  if (!first) return null;

  const action = findTwins(entries, first)
    ? { label: t('compare.title'), onPress: () => openCompare(first.id) }
    : { label: t('sync.review'), onPress: () => openEntry(first.id) };
  return (
    <Notice
      tone="warning"
      message={t('sync.copies', { count: copies.length })}
      action={action}
      onDismiss={dismiss.run}
    />
  );
}
