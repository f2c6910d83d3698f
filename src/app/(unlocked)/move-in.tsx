import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CountRow } from '../../components/importing/CountRow';
import { ImportFinished } from '../../components/importing/ImportFinished';
import { ChooseEntries } from '../../components/moveIn/ChooseEntries';
import { ReadExportStep } from '../../components/moveIn/ReadExportStep';
import { Notice } from '../../components/ui/Notice';
import type { MoveInPreview } from '../../store/backup/moveIn';

const STEPS = 3;

export default function MoveInScreen(): ReactNode {
  const { t } = useTranslation();
  const [preview, setPreview] = useState<MoveInPreview | null>(null);
  const [receipt, setReceipt] = useState<{ name: string; added: number } | null>(null);

  if (receipt) {
    return (
      <ImportFinished steps={STEPS}>
        <CountRow label={t('importing.added')} count={receipt.added} />
        <Notice tone="warning" message={t('moveIn.deleteOriginal', { name: receipt.name })} />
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
