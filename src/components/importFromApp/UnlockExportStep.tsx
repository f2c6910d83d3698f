import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { KeyFileChoice } from './KeyFileChoice';
import { previewImport, type ImportPreview } from '../../actions/importFromApp';
import type { NamedBytes } from '../../actions/pickFile';
import { useApp } from '../../contexts/AppContext';
import { FilePasswordStep } from '../import/FilePasswordStep';

export interface LockedExport extends NamedBytes {
  reason: 'needsPassword' | 'needsKey';
}

interface UnlockExportStepProps {
  steps: number;
  file: LockedExport;
  onBack: () => void;
  onRead: (preview: ImportPreview) => void;
}

export function UnlockExportStep({
  steps,
  file,
  onBack,
  onRead,
}: UnlockExportStepProps): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const [keyFile, setKeyFile] = useState<NamedBytes | null>(null);

  return (
    <FilePasswordStep
      step={1}
      steps={steps}
      title={t('importFromApp.passwordTitle')}
      message={t(`importErrors.${file.reason}`)}
      fileName={file.name}
      label={t('importFromApp.password')}
      onBack={onBack}
      onOpen={(password, onProgress) =>
        previewImport(app, file, { password, keyFile: keyFile?.bytes, onProgress }).then(onRead)
      }
    >
      {file.reason === 'needsKey' && <KeyFileChoice keyFile={keyFile} onChange={setKeyFile} />}
    </FilePasswordStep>
  );
}
