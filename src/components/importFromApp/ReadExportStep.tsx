import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { pickAppExport, previewImport, type ImportPreview } from '../../actions/importFromApp';
import type { NamedBytes } from '../../actions/pickFile';
import { useApp } from '../../contexts/AppContext';
import { ImportError } from '../../importers/importError';
import type { OnProgress } from '../../lib/slices';
import { FilePasswordStep } from '../import/FilePasswordStep';
import { PickFileStep } from '../import/PickFileStep';
import { ReceiptRow } from '../steps/ReceiptRow';

/** The format that carries the most out of each app. */
const BEST_FORMATS = {
  '1Password': '1PUX',
  Bitwarden: 'JSON',
  Enpass: 'JSON',
  KeePass: 'XML',
  'Proton Pass': 'ZIP',
};

interface ReadExportStepProps {
  steps: number;
  onRead: (preview: ImportPreview) => void;
}

/** Picks another app's export and reads it, with a password if it needs one. */
export function ReadExportStep({ steps, onRead }: ReadExportStepProps): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const [protectedFile, setProtectedFile] = useState<NamedBytes | null>(null);

  async function pick(onProgress: OnProgress): Promise<void> {
    const file = await pickAppExport(app);
    if (!file) return;
    try {
      onRead(await previewImport(app, file, { onProgress }));
    } catch (error) {
      if (error instanceof ImportError && error.reason === 'needsPassword') setProtectedFile(file);
      else throw error;
    }
  }

  if (protectedFile) {
    return (
      <FilePasswordStep
        step={1}
        steps={steps}
        title={t('importFromApp.passwordTitle')}
        message={t('importErrors.needsPassword')}
        fileName={protectedFile.name}
        label={t('importFromApp.password')}
        onBack={() => setProtectedFile(null)}
        onOpen={(password, onProgress) =>
          previewImport(app, protectedFile, { password, onProgress }).then(onRead)
        }
      />
    );
  }

  return (
    <PickFileStep
      steps={steps}
      title={t('list.importFromApp')}
      message={t('importFromApp.message')}
      onPick={pick}
    >
      {Object.entries(BEST_FORMATS).map(([app, format]) => (
        <ReceiptRow key={app} label={app} value={format} />
      ))}
      <ReceiptRow label={t('importFromApp.others')} value="CSV" />
    </PickFileStep>
  );
}
