import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PositionCell } from './PositionCell';
import { PositionGrid, type CellProps } from './PositionGrid';
import { MASK } from '../entry/Mask';
import { SecretText } from '../ui/text/SecretText';

const MIN_CELL_WIDTH = 140;
/** The room that a letter of the monospaced face gets, as a share of the font size. */
const LETTER_ROOM = 0.76;

interface LargeWordsProps {
  title: string;
  words: string[];
  startsShown: boolean;
}

export function LargeWords({ title, words, startsShown }: LargeWordsProps): ReactNode {
  const { t } = useTranslation();

  return (
    <PositionGrid
      title={title}
      hint={t('seed.largeHint')}
      items={words.map((word, index) => ({ word, position: index + 1 }))}
      maxColumns={2}
      minCellWidth={MIN_CELL_WIDTH}
      startsShown={startsShown}
      renderCell={(item, cell) => <WordCell {...item} {...cell} />}
    />
  );
}

interface WordCellProps extends CellProps {
  word: string;
  position: number;
}

function WordCell({ word, position, width, isShown, onPress }: WordCellProps): ReactNode {
  const { t } = useTranslation();
  const text = isShown ? word : MASK;
  const fontSize = width / (MASK.length * LETTER_ROOM);

  return (
    <PositionCell
      position={position}
      spokenLabel={isShown ? t('seed.shownWord', { position, word }) : t('seed.word', { position })}
      width={width}
      isShown={isShown}
      onPress={onPress}
    >
      <SecretText
        tone={isShown ? 'default' : 'muted'}
        align="center"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.4 }}
      >
        {text}
      </SecretText>
    </PositionCell>
  );
}
