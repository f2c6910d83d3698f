import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Star from 'lucide-react-native/icons/star';
import Tag from 'lucide-react-native/icons/tag';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { shortTag } from './shortTag';
import type { Choice, Filter, FilterChoices, Group } from '../../vault/list/filters';
import { Chip } from '../ui/inputs/Chip';
import { ChipRow } from '../ui/inputs/ChipRow';
import { Column } from '../ui/layout/Column';
import { useIsSideways } from '../ui/layout/useIsSideways';

/** An import can bring hundreds of tags, and drawing them all would hold up the list. */
const TAGS_AT_A_TIME = 20;

interface FilterChipsProps {
  choices: FilterChoices;
  /** The counts leave the search text out of account, so they would mislead during a search. */
  showsCounts: boolean;
  onChange: (changes: Partial<Filter>) => void;
}

export const FilterChips = memo(function FilterChips({
  choices: { groups, unusedGroups, tags },
  showsCounts,
  onChange,
}: FilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const isSideways = useIsSideways();
  const [tagLimit, setTagLimit] = useState(TAGS_AT_A_TIME);

  const inFigures = (count: number): string | undefined =>
    showsCounts ? t('common.number', { number: count }) : undefined;

  const groupChip = ({ name, count, isChosen }: Choice<Group>): ReactNode => (
    <Chip
      key={name}
      icon={name === 'favorites' ? Star : undefined}
      label={t(name === 'all' || name === 'favorites' ? `list.${name}` : `categories.${name}`)}
      detail={inFigures(count)}
      selected={isChosen}
      onPress={() => onChange({ group: isChosen ? 'all' : name })}
    />
  );

  const tagChip = ({ name, count, isChosen }: Choice): ReactNode => (
    <Chip
      key={name}
      icon={Tag}
      label={shortTag(name)}
      spokenLabel={t('tags.spoken', { tag: name })}
      detail={inFigures(count)}
      selected={isChosen}
      onPress={() => onChange({ tag: isChosen ? null : name })}
    />
  );

  const tagChips = (
    <>
      {tags.filter(({ isChosen }, index) => isChosen || index < tagLimit).map(tagChip)}
      {tags.length > tagLimit && (
        <Chip
          icon={Ellipsis}
          label={t('tags.more')}
          onPress={() => setTagLimit(tagLimit + TAGS_AT_A_TIME)}
        />
      )}
    </>
  );

  return (
    <Column>
      <ChipRow>
        {groups.map(groupChip)}
        {isSideways && tagChips}
        {unusedGroups.map(groupChip)}
      </ChipRow>
      {!isSideways && tags.length > 0 && <ChipRow>{tagChips}</ChipRow>}
    </Column>
  );
});
