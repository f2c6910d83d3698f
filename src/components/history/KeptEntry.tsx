import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Entry } from '../../vault/model/entry';
import { EntryContents } from '../entry/EntryContents';
import { EmptyState } from '../ui/feedback/EmptyState';

/** A kept version's values, to reveal and copy. `entry` is null when it is damaged. */
export function KeptEntry({ entry }: { entry: Entry | null }): ReactNode {
  const { t } = useTranslation();

  if (!entry) {
    return (
      <EmptyState
        icon={FileX}
        title={t('history.damagedTitle')}
        message={t('history.damagedMessage')}
      />
    );
  }

  return <EntryContents isKept entry={entry} />;
}
