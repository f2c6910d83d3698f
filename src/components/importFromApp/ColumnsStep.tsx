import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TableColumns } from './TableColumns';
import type { TablePlan } from '../../importers/tables/tablePlan';
import type { OnProgress } from '../../lib/slices';
import { useFileReading } from '../import/useFileReading';
import { StepScreen } from '../steps/StepScreen';
import { GuardedButton } from '../tasks/GuardedButton';
import { useStepBack } from '../tasks/useStepBack';
import { Notice } from '../ui/feedback/Notice';
import { Checkbox } from '../ui/inputs/Checkbox';

interface ColumnsStepProps {
  steps: number;
  plan: TablePlan;
  /** Which of the file's tables this is, counted from 1. */
  place: { number: number; total: number };
  onChange: (plan: TablePlan) => void;
  onBack: () => void;
  onContinue: (onProgress: OnProgress) => Promise<void>;
}

/** Asks what each column of one table holds, with our guess filled in. */
export function ColumnsStep({
  steps,
  plan,
  place,
  onChange,
  onBack,
  onContinue,
}: ColumnsStepProps): ReactNode {
  const { t } = useTranslation();
  const { run, busy, bar, problem } = useFileReading(onContinue);
  const goBack = useStepBack(onBack, busy);
  const isOneOfSeveral = place.total > 1;

  // While the tables are being read, a change would not reach the preview.
  function change(changed: TablePlan): void {
    if (!busy) onChange(changed);
  }

  const footer = (
    <>
      {problem !== null && <Notice tone="danger" message={problem} />}
      {bar}
      <GuardedButton label={t('common.continue')} size="large" busy={busy} onPress={run} />
    </>
  );
  return (
    <StepScreen
      step={2}
      steps={steps}
      title={isOneOfSeveral ? t('importColumns.tableTitle', place) : t('importColumns.title')}
      message={t('importColumns.message')}
      onBack={goBack}
      footer={footer}
    >
      {isOneOfSeveral && (
        <Checkbox
          label={t('importColumns.include')}
          description={plan.name}
          checked={!plan.isLeftOut}
          onChange={(isTicked) => change({ ...plan, isLeftOut: !isTicked })}
        />
      )}
      {!plan.isLeftOut && <TableColumns plan={plan} onChange={change} />}
    </StepScreen>
  );
}
