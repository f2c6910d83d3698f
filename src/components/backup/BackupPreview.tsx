import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupSummary } from './BackupSummary';
import type { OpenedBackup } from '../../backup/readBackup';
import { filesNamedBy } from '../../vault/model/fileRef';
import { CountRow } from '../import/CountRow';
import { Notice } from '../ui/feedback/Notice';
import { Column } from '../ui/layout/Column';

interface BackupPreviewProps {
  backup: OpenedBackup;
  /** More rows for the summary. */
  children?: ReactNode;
}

/** What an opened backup holds, under a warning if it came without its files. */
export function BackupPreview({ backup, children }: BackupPreviewProps): ReactNode {
  const { t } = useTranslation();
  const fileCount = useMemo(() => filesNamedBy(backup.entries).length, [backup]);
  const hasFiles = fileCount > 0 && backup.files !== undefined;

  return (
    <>
      {fileCount > 0 && !hasFiles && (
        <Notice tone="warning" message={t('importBackup.withoutFiles')} />
      )}
      <BackupSummary count={backup.entries.length} exportedAt={backup.exportedAt}>
        {(children || hasFiles) && (
          <Column gap="lg">
            {children}
            {hasFiles && <CountRow label={t('backup.files')} count={fileCount} />}
          </Column>
        )}
      </BackupSummary>
    </>
  );
}
