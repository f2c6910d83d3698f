import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { excerpt } from './columnWords';
import { RevealValues, type Revealing } from './RevealValues';
import { HEADER_ROWS } from '../../importers/tables/headerRow';
import { filledCells } from '../../importers/tables/table';
import { withHeaderRow, type TablePlan } from '../../importers/tables/tablePlan';
import { SettingRow } from '../ui/layout/SettingRow';
import { Sheet } from '../ui/overlays/Sheet';
import { SheetOption } from '../ui/overlays/SheetOption';

interface HeaderRowChoiceProps extends Revealing {
  plan: TablePlan;
  onChange: (plan: TablePlan) => void;
}

/** Which row holds the columns' names, if any. */
export function HeaderRowChoice({ plan, onChange, ...revealing }: HeaderRowChoiceProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const title = t('importColumns.names');

  function labelOf(row: number | null): string {
    return row === null ? t('importColumns.noNames') : t('importColumns.row', { number: row + 1 });
  }

  function choose(row: number | null): void {
    setOpen(false);
    if (row !== plan.headerRow) onChange(withHeaderRow(plan, row));
  }

  return (
    <>
      <SettingRow title={title} value={labelOf(plan.headerRow)} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <RevealValues {...revealing} />
          <SheetOption
            label={labelOf(null)}
            selected={plan.headerRow === null}
            onPress={() => choose(null)}
          />
          {plan.rows.slice(0, HEADER_ROWS).map((cells, row) => (
            <SheetOption
              key={row}
              label={labelOf(row)}
              description={
                revealing.isRevealed ? excerpt(filledCells(cells).join(' · ')) : undefined
              }
              selected={plan.headerRow === row}
              onPress={() => choose(row)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
