import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PositionGrid, type CellProps } from './PositionGrid';
import { useTheme } from '../../contexts/ThemeContext';
import { MASK } from '../entry/Mask';
import { Touchable } from '../ui/inputs/Touchable';
import { Card } from '../ui/layout/Card';
import { SecretText } from '../ui/text/SecretText';
import { Text } from '../ui/text/Text';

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
  const { space } = useTheme();
  const text = isShown ? word : MASK;
  const fontSize = width / (MASK.length * LETTER_ROOM);

  return (
    <Touchable
      aria-label={isShown ? t('seed.shownWord', { position, word }) : t('seed.word', { position })}
      aria-selected={isShown}
      onPress={onPress}
      style={{ width, flexShrink: 1, padding: space.xs }}
    >
      <Card
        grow
        gap="xxs"
        align="center"
        style={{ paddingVertical: space.xs, paddingHorizontal: 0 }}
      >
        <Text variant="label" tone="muted">
          {position}
        </Text>
        <SecretText
          tone={isShown ? 'default' : 'muted'}
          align="center"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.4 }}
        >
          {text}
        </SecretText>
      </Card>
    </Touchable>
  );
}
