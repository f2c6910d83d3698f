import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useApp } from '../../contexts/AppContext';
import { useOpenEntry } from '../../hooks/useOpenEntry';
import { useTask } from '../../hooks/useTask';
import { Notice } from '../ui/feedback/Notice';

export function SyncNotices(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useApp();
  const copyIds = useStore(sync, (status) => status.copyIds);
  const wasUnlinked = useStore(sync, (status) => status.wasUnlinked);
  const dismiss = useTask(sync.dismissUnlinked);

  return (
    <>
      {wasUnlinked && (
        <Notice tone="warning" message={t('sync.unlinked')} onDismiss={dismiss.run} />
      )}
      {copyIds.length > 0 && <CopiesNotice ids={new Set(copyIds)} />}
    </>
  );
}

/** Goes by itself once every copy has been deleted. */
function CopiesNotice({ ids }: { ids: Set<string> }): ReactNode {
  const { t } = useTranslation();
  const { sync, vault } = useApp();
  const copies = useStore(vault, (state) => state.entries).filter(({ id }) => ids.has(id));
  const dismiss = useTask(sync.dismissCopies);
  const openEntry = useOpenEntry();
  const [first] = copies;
  if (!first) return null;

  return (
    <Notice
      tone="warning"
      message={t('sync.copies', { count: copies.length })}
      action={{ label: t('sync.review'), onPress: () => openEntry(first.id) }}
      onDismiss={dismiss.run}
    />
  );
}
