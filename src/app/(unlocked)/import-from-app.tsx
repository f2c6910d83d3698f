import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportPreview } from '../../actions/importFromApp';
import { CountRow } from '../../components/import/CountRow';
import { ImportFinished } from '../../components/import/ImportFinished';
import { ChooseEntries } from '../../components/importFromApp/ChooseEntries';
import { ReadExportStep } from '../../components/importFromApp/ReadExportStep';
import { Notice } from '../../components/ui/feedback/Notice';

const STEPS = 3;

export default function ImportFromAppScreen(): ReactNode {
  const { t } = useTranslation();
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const [receipt, setReceipt] = useState<{ name: string; added: number } | null>(null);

  if (receipt) {
    return (
      <ImportFinished steps={STEPS}>
        <CountRow label={t('import.added')} count={receipt.added} />
        <Notice
          tone="warning"
          message={t('importFromApp.deleteOriginal', { name: receipt.name })}
        />
      </ImportFinished>
    );
  }
  if (!preview) return <ReadExportStep steps={STEPS} onRead={setPreview} />;

  return (
    <ChooseEntries
      preview={preview}
      onBack={() => setPreview(null)}
      onAdded={(added) => setReceipt({ name: preview.fileName, added })}
    />
  );
}
