import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CharacterCell } from './CharacterCell';
import { PositionGrid } from './PositionGrid';
import { charactersOf } from '../../vault/values/characters';

/** Room for the longest caption on one line. */
const MIN_CELL_WIDTH = 72;

/** Short values get fewer, and so larger, cells. */
function columnsFor(length: number): number {
  if (length <= 4) return 2;
  if (length <= 9) return 3;
  return length <= 16 ? 4 : 5;
}

interface LargeTypeProps {
  title: string;
  text: string;
  startsShown: boolean;
}

export function LargeType({ title, text, startsShown }: LargeTypeProps): ReactNode {
  const { t } = useTranslation();
  const characters = useMemo(() => charactersOf(text), [text]);

  return (
    <PositionGrid
      title={title}
      hint={t('largeType.hint')}
      items={characters}
      maxColumns={columnsFor(characters.length)}
      minCellWidth={MIN_CELL_WIDTH}
      startsShown={startsShown}
      renderCell={(character, cell) => <CharacterCell character={character} {...cell} />}
    />
  );
}
