import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LackingFile } from '../../backup/carriedFiles';
import { Notice } from '../ui/feedback/Notice';
import { Button } from '../ui/inputs/Button';
import { Column } from '../ui/layout/Column';
import { ListRow } from '../ui/layout/ListRow';

const SHOWN_AT_FIRST = 3;

interface LackingFilesProps {
  files: LackingFile[];
  /** A warning above the list. */
  message?: string;
}

/** Names the files that did not get into a backup, or out of one. */
export function LackingFiles({ files, message }: LackingFilesProps): ReactNode {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? files : files.slice(0, SHOWN_AT_FIRST);
  if (files.length === 0) return null;

  return (
    <Column gap="sm">
      {message !== undefined && <Notice announced tone="warning" message={message} />}
      <Column>
        {shown.map(({ label, entryTitle }, index) => (
          <ListRow key={index} icon={FileX} hue="amber" title={label} subtitle={entryTitle} />
        ))}
      </Column>
      {shown.length < files.length && (
        <Button
          label={t('backup.showAllFiles', { total: files.length })}
          variant="text"
          onPress={() => setShowsAll(true)}
        />
      )}
    </Column>
  );
}
