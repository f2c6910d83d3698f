import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ColumnCard } from './ColumnCard';
import { HeaderRowChoice } from './HeaderRowChoice';
import { RevealValues } from './RevealValues';
import { useReveal } from '../../hooks/useReveal';
import { cellsIn } from '../../importers/tables/table';
import {
  dataRows,
  filledColumns,
  namesOf,
  neutralLabel,
  withUse,
  type TablePlan,
} from '../../importers/tables/tablePlan';
import { Button } from '../ui/inputs/Button';
import { Column } from '../ui/layout/Column';

/** A sheet can have thousands, and drawing them all would freeze the screen. */
const COLUMNS_AT_A_TIME = 30;
const CELLS_SHOWN = 3;

interface TableColumnsProps {
  plan: TablePlan;
  onChange: (plan: TablePlan) => void;
}

export function TableColumns({ plan, onChange }: TableColumnsProps): ReactNode {
  const { t } = useTranslation();
  const [isRevealed, setRevealed] = useReveal();
  const [limit, setLimit] = useState(COLUMNS_AT_A_TIME);
  const { rows, headerRow } = plan;
  const filled = useMemo(() => filledColumns({ rows, headerRow }), [rows, headerRow]);
  const columns = useMemo(() => {
    const names = namesOf({ rows, headerRow });
    const data = dataRows({ rows, headerRow });
    return filled.slice(0, limit).map((index) => ({
      index,
      name: names[index],
      cells: cellsIn(data, index).slice(0, CELLS_SHOWN),
    }));
  }, [rows, headerRow, filled, limit]);

  return (
    <Column gap="sm">
      <HeaderRowChoice
        plan={plan}
        isRevealed={isRevealed}
        onReveal={setRevealed}
        onChange={onChange}
      />
      <RevealValues isRevealed={isRevealed} onReveal={setRevealed} />
      {columns.map(({ index, name, cells }) => (
        <ColumnCard
          key={index}
          name={name || neutralLabel(t, index)}
          use={plan.uses[index] ?? 'hidden'}
          cells={cells}
          isRevealed={isRevealed}
          onChange={(use) => onChange(withUse(plan, index, use))}
        />
      ))}
      {filled.length > limit && (
        <Button
          label={t('importColumns.more')}
          variant="secondary"
          onPress={() => setLimit(limit + COLUMNS_AT_A_TIME)}
        />
      )}
    </Column>
  );
}
