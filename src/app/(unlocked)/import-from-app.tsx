import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasArrivedWhole, type ImportPreview } from '../../actions/importFromApp';
import { CountRow } from '../../components/import/CountRow';
import { ImportFinished } from '../../components/import/ImportFinished';
import { ChooseEntries } from '../../components/importFromApp/ChooseEntries';
import { ReadExportStep } from '../../components/importFromApp/ReadExportStep';
import { Notice } from '../../components/ui/feedback/Notice';

const STEPS = 3;

export default function ImportFromAppScreen(): ReactNode {
  const { t } = useTranslation();
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const [added, setAdded] = useState<number | null>(null);

  if (!preview) return <ReadExportStep steps={STEPS} onRead={setPreview} />;
  if (added !== null) {
    const advice = hasArrivedWhole(preview, added) ? 'deleteOriginal' : 'keepOriginal';
    return (
      <ImportFinished steps={STEPS}>
        <CountRow label={t('import.added')} count={added} />
        <Notice tone="warning" message={t(`importFromApp.${advice}`, { name: preview.fileName })} />
      </ImportFinished>
    );
  }

  return <ChooseEntries preview={preview} onBack={() => setPreview(null)} onAdded={setAdded} />;
}
