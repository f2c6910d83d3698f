import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CharacterOptions } from './CharacterOptions';
import { LengthSlider } from './LengthSlider';
import { MAX_LENGTH, MIN_LENGTH } from '../../passwords/generator';
import { PIN_LENGTHS } from '../../passwords/pins';
import type { Recipe } from '../../passwords/recipe';
import { WORD_COUNTS } from '../../passwords/words';
import { SettingSwitch } from '../ui/inputs/SettingSwitch';
import { Text } from '../ui/text/Text';

interface RecipeOptionsProps {
  recipe: Recipe;
  onChange: (changes: Partial<Recipe>) => void;
}

/** The controls of the recipe's mode. Each has a slider of its own, so that no range ever moves. */
export function RecipeOptions({ recipe, onChange }: RecipeOptionsProps): ReactNode {
  const { t } = useTranslation();
  const { mode, characters } = recipe;

  switch (mode) {
    case 'characters':
      return (
        <>
          <LengthSlider
            key={mode}
            label={t('generator.length')}
            min={MIN_LENGTH}
            max={MAX_LENGTH}
            length={characters.length}
            onChange={(length) => onChange({ characters: { ...characters, length } })}
          />
          <CharacterOptions
            options={characters}
            onChange={(next) => onChange({ characters: next })}
          />
        </>
      );
    case 'pin':
      return (
        <LengthSlider
          key={mode}
          label={t('generator.length')}
          {...PIN_LENGTHS}
          length={recipe.pinLength}
          onChange={(pinLength) => onChange({ pinLength })}
        />
      );
    case 'words':
      return (
        <>
          <LengthSlider
            key={mode}
            label={t('generator.wordCount')}
            {...WORD_COUNTS}
            length={recipe.wordCount}
            onChange={(wordCount) => onChange({ wordCount })}
          />
          <SettingSwitch
            icon={Minus}
            hue="teal"
            title={t('generator.hyphens')}
            value={recipe.hyphens}
            onChange={(hyphens) => onChange({ hyphens })}
          />
          <Text variant="caption" tone="muted">
            {t('generator.wordsNote')}
          </Text>
        </>
      );
  }
}
