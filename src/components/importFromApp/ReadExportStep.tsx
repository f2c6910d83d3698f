import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UnlockExportStep, type LockedExport } from './UnlockExportStep';
import { pickAppExport, previewImport, type ImportPreview } from '../../actions/importFromApp';
import { useApp } from '../../contexts/AppContext';
import { ImportError } from '../../importers/importError';
import type { OnProgress } from '../../lib/slices';
import { PickFileStep } from '../import/PickFileStep';
import { ReceiptRow } from '../steps/ReceiptRow';

/** The format that carries the most out of each app. */
const BEST_FORMATS = {
  '1Password': '1PUX',
  Bitwarden: 'ZIP, JSON',
  Evernote: 'ENEX',
  'Google Keep': 'ZIP',
  KeePass: 'KDBX',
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
  const [protectedFile, setProtectedFile] = useState<LockedExport | null>(null);

  async function pick(onProgress: OnProgress): Promise<void> {
    const file = await pickAppExport(app);
    if (!file) return;
    try {
      onRead(await previewImport(app, file, { onProgress }));
    } catch (error) {
      const reason = error instanceof ImportError && error.reason;
      if (reason !== 'needsPassword' && reason !== 'needsKey') throw error;
      setProtectedFile({ ...file, reason });
    }
  }

  if (protectedFile) {
    return (
      <UnlockExportStep
        steps={steps}
        file={protectedFile}
        onBack={() => setProtectedFile(null)}
        onRead={onRead}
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
      <ReceiptRow label={t('importFromApp.others')} value="CSV, XLSX, TXT" />
    </PickFileStep>
  );
}
