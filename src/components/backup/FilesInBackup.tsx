import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { OpenedBackup } from '../../backup/readBackup';
import { filesNamedBy } from '../../vault/model/fileRef';
import { CountRow } from '../import/CountRow';
import { Notice } from '../ui/feedback/Notice';

/** Counts the files that a backup's entries name, or warns that it came without them. */
export function FilesInBackup({ backup }: { backup: OpenedBackup }): ReactNode {
  const { t } = useTranslation();
  const count = useMemo(() => filesNamedBy(backup.entries).length, [backup]);

  if (count === 0) return null;
  if (!backup.files) return <Notice tone="warning" message={t('importBackup.withoutFiles')} />;
  return <CountRow label={t('backup.files')} count={count} />;
}
