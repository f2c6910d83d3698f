import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Problem } from '../../analysis/findings';
import { Chip } from '../ui/inputs/Chip';
import { ChipRow } from '../ui/inputs/ChipRow';

export type Filter = Problem | 'dismissed';

interface FindingFiltersProps {
  filters: Filter[];
  /** Undefined for all the findings that are not dismissed. */
  chosen: Filter | undefined;
  onChoose: (filter: Filter | undefined) => void;
}

export function FindingFilters({ filters, chosen, onChoose }: FindingFiltersProps): ReactNode {
  const { t } = useTranslation();
  const hasChoice = filters.length > 1 || filters.includes('dismissed');
  if (!hasChoice) return null;

  return (
    <ChipRow>
      <Chip label={t('list.all')} selected={!chosen} onPress={() => onChoose(undefined)} />
      {filters.map((filter) => (
        <Chip
          key={filter}
          label={t(filter === 'dismissed' ? 'analysis.dismissed' : `analysis.problems.${filter}`)}
          selected={filter === chosen}
          onPress={() => onChoose(filter)}
        />
      ))}
    </ChipRow>
  );
}
