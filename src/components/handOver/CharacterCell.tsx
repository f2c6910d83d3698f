import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PositionCell } from './PositionCell';
import type { CellProps } from './PositionGrid';
import type { Character, CharacterKind } from '../../vault/values/characters';
import { SecretText } from '../ui/text/SecretText';
import { Text, type TextTone } from '../ui/text/Text';

const TONES: Record<CharacterKind, TextTone> = {
  digit: 'accent',
  upper: 'default',
  lower: 'default',
  letter: 'default',
  space: 'muted',
  symbol: 'danger',
};

const MASKED = '•';
const VISIBLE_SPACE = '␣';

interface CharacterCellProps extends CellProps {
  character: Character;
}

export function CharacterCell({
  character,
  width,
  isShown,
  onPress,
}: CharacterCellProps): ReactNode {
  const { t } = useTranslation();
  const { position, text } = character;
  const kind = t(`largeType.kinds.${character.kind}`);
  const glyph = character.kind === 'space' ? VISIBLE_SPACE : text;
  const tone = isShown ? TONES[character.kind] : 'muted';

  return (
    <PositionCell
      position={position}
      spokenLabel={
        isShown
          ? t('largeType.character', { position, kind, character: text })
          : t('largeType.position', { position })
      }
      width={width}
      isShown={isShown}
      onPress={onPress}
    >
      <SecretText
        tone={tone}
        allowFontScaling={false}
        style={{ fontSize: width * 0.55, lineHeight: width * 0.7 }}
      >
        {isShown ? glyph : MASKED}
      </SecretText>
      <Text variant="caption" tone={tone} align="center">
        {isShown ? kind : ' '}
      </Text>
    </PositionCell>
  );
}
