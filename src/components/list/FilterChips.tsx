import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Filter } from '../../vault/list/filters';
import { CATEGORIES } from '../../vault/model/entry';
import { Chip } from '../ui/inputs/Chip';
import { ChipRow } from '../ui/inputs/ChipRow';
import type { IconComponent } from '../ui/text/Icon';

interface FilterChipsProps {
  filter: Filter;
  onChange: (filter: Filter) => void;
}

export function FilterChips({ filter, onChange }: FilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const chips: { value: Filter; label: string; icon?: IconComponent }[] = [
    { value: 'all', label: t('list.all') },
    { value: 'favorites', label: t('list.favorites'), icon: Star },
    ...CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) })),
  ];

  return (
    <ChipRow>
      {chips.map(({ value, ...chip }) => (
        <Chip
          key={value}
          {...chip}
          selected={value === filter}
          onPress={() => onChange(value === filter ? 'all' : value)}
        />
      ))}
    </ChipRow>
  );
}
