import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasArrivedWhole, type ImportPreview } from '../../actions/importFromApp';
import { CountRow } from '../../components/import/CountRow';
import { ImportFinished } from '../../components/import/ImportFinished';
import { ReadExportStep } from '../../components/importFromApp/ReadExportStep';
import { ReviewImport } from '../../components/importFromApp/ReviewImport';
import { Notice } from '../../components/ui/feedback/Notice';

const STEPS = 3;
const STEPS_WITH_COLUMNS = 4;

export default function ImportFromAppScreen(): ReactNode {
  const { t } = useTranslation();
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const [added, setAdded] = useState<number | null>(null);

  if (!preview) return <ReadExportStep steps={STEPS} onRead={setPreview} />;

  const steps = preview.tables.length > 0 ? STEPS_WITH_COLUMNS : STEPS;
  if (added !== null) {
    const unticked = preview.offered.length - added;
    const advice = hasArrivedWhole(preview, added) ? 'deleteOriginal' : 'keepOriginal';
    return (
      <ImportFinished steps={steps}>
        <CountRow label={t('import.added')} count={added} />
        {unticked > 0 && <CountRow label={t('importFromApp.skipped')} count={unticked} />}
        <Notice tone="warning" message={t(`importFromApp.${advice}`, { name: preview.fileName })} />
      </ImportFinished>
    );
  }

  return (
    <ReviewImport
      steps={steps}
      preview={preview}
      onChange={setPreview}
      onBack={() => setPreview(null)}
      onAdded={setAdded}
    />
  );
}
