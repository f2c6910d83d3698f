import { useState, type ReactNode } from 'react';

import { ChooseEntries } from './ChooseEntries';
import { ColumnsStep } from './ColumnsStep';
import { previewWithTables, type ImportPreview } from '../../actions/importFromApp';
import { useApp } from '../../contexts/AppContext';
import type { OnProgress } from '../../lib/slices';

interface ReviewImportProps {
  steps: number;
  preview: ImportPreview;
  onChange: (preview: ImportPreview) => void;
  onBack: () => void;
  onAdded: (count: number) => void;
}

/** A page for the columns of each table that no known app wrote, and then one for the entries. */
export function ReviewImport({
  steps,
  preview,
  onChange,
  onBack,
  onAdded,
}: ReviewImportProps): ReactNode {
  const app = useApp();
  const [plans, setPlans] = useState(preview.tables);
  const [page, setPage] = useState(0);
  const plan = plans[page];
  const goBack = page === 0 ? onBack : (): void => setPage(page - 1);

  async function goOn(onProgress: OnProgress): Promise<void> {
    if (page === plans.length - 1 && plans !== preview.tables) {
      onChange(await previewWithTables(app, preview, plans, onProgress));
    }
    setPage(page + 1);
  }

  if (!plan) return <ChooseEntries preview={preview} onBack={goBack} onAdded={onAdded} />;
  return (
    <ColumnsStep
      key={page}
      steps={steps}
      plan={plan}
      place={{ number: page + 1, total: plans.length }}
      onChange={(changed) => setPlans(plans.map((other) => (other === plan ? changed : other)))}
      onBack={goBack}
      onContinue={goOn}
    />
  );
}
