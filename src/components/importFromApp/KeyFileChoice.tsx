import FileKey from 'lucide-react-native/icons/file-key';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { pickAppExport } from '../../actions/importFromApp';
import type { NamedBytes } from '../../actions/pickFile';
import { useApp } from '../../contexts/AppContext';
import { FileName } from '../import/FileName';
import { useFileReading } from '../import/useFileReading';
import { Notice } from '../ui/feedback/Notice';
import { Button } from '../ui/inputs/Button';
import { IconButton } from '../ui/inputs/IconButton';
import { Column } from '../ui/layout/Column';
import { Row } from '../ui/layout/Row';

interface KeyFileChoiceProps {
  keyFile: NamedBytes | null;
  onChange: (keyFile: NamedBytes | null) => void;
}

/** A KeePass database may want a key file, with its password or in its place. */
export function KeyFileChoice({ keyFile, onChange }: KeyFileChoiceProps): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const { run, busy, problem } = useFileReading(() => pickAppExport(app).then(onChange));

  if (keyFile) {
    return (
      <Row gap="sm">
        <Column grow>
          <FileName name={keyFile.name} />
        </Column>
        <IconButton
          icon={X}
          label={t('importFromApp.removeKeyFile')}
          onPress={() => onChange(null)}
        />
      </Row>
    );
  }
  return (
    <>
      <Button
        label={t('importFromApp.chooseKeyFile')}
        icon={FileKey}
        variant="secondary"
        busy={busy}
        onPress={run}
      />
      {problem !== null && <Notice tone="danger" message={problem} />}
    </>
  );
}
