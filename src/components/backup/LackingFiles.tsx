import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LackingFile } from '../../backup/carriedFiles';
import { useTheme } from '../../contexts/ThemeContext';
import { Notice } from '../ui/feedback/Notice';
import { Button } from '../ui/inputs/Button';
import { Column } from '../ui/layout/Column';
import { Row } from '../ui/layout/Row';
import { Icon } from '../ui/text/Icon';
import { Text } from '../ui/text/Text';

const SHOWN_AT_FIRST = 3;

interface LackingFilesProps {
  files: LackingFile[];
  /** A warning above the list. */
  message?: string;
}

/** Names the files that did not get into a backup, or out of one. */
export function LackingFiles({ files, message }: LackingFilesProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? files : files.slice(0, SHOWN_AT_FIRST);
  if (files.length === 0) return null;

  return (
    <Column gap="md">
      {message !== undefined && <Notice announced tone="warning" message={message} />}
      {shown.map(({ label, entryTitle }, index) => (
        <Row key={index} accessible gap="sm" align="flex-start">
          <Icon icon={FileX} color={colors.warning} />
          <Row grow wrap gap="xs" justify="space-between">
            <Text>{label}</Text>
            <Text tone="muted">{entryTitle}</Text>
          </Row>
        </Row>
      ))}
      {shown.length < files.length && (
        <Button
          label={t('backup.showAllFiles', { total: files.length })}
          variant="text"
          size="small"
          onPress={() => setShowsAll(true)}
        />
      )}
    </Column>
  );
}
