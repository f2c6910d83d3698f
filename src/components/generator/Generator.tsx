import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RecipeOptions } from './RecipeOptions';
import { useServices, useApp } from '../../contexts/AppContext';
import {
  defaultRecipe,
  generateFrom,
  GENERATOR_MODES,
  type GeneratorMode,
  type Recipe,
} from '../../passwords/recipe';
import { StrengthMeter } from '../passwords/StrengthMeter';
import { Button } from '../ui/inputs/Button';
import { Chip } from '../ui/inputs/Chip';
import { ChipRow } from '../ui/inputs/ChipRow';
import { Card } from '../ui/layout/Card';
import { Column } from '../ui/layout/Column';
import { Row } from '../ui/layout/Row';
import type { IconComponent } from '../ui/text/Icon';
import { SecretText } from '../ui/text/SecretText';
import { Text } from '../ui/text/Text';

interface GeneratorProps {
  initialMode?: GeneratorMode;
  /** What the main button does with the value: copy it, or insert it into a field. */
  action: { label: string; icon: IconComponent; onUse(value: string): void };
}

/** The value lives only in this component, so it goes when the vault locks. */
export function Generator({ initialMode = 'characters', action }: GeneratorProps): ReactNode {
  const { t } = useTranslation();
  const { crypto } = useServices();
  const { diagnostics } = useApp();
  const [recipe, setRecipe] = useState(defaultRecipe(initialMode));
  const [value, setValue] = useState(() => generateFrom(crypto, recipe));

  function generate(next: Recipe): void {
    setRecipe(next);
    setValue(generateFrom(crypto, next));
  }

  function handOver(): void {
    diagnostics.record({ name: 'generate' });
    action.onUse(value);
  }

  return (
    <Column gap="lg">
      <ChipRow>
        {GENERATOR_MODES.map((mode) => (
          <Chip
            key={mode}
            label={t(`generator.modes.${mode}`)}
            selected={mode === recipe.mode}
            onPress={() => generate({ ...recipe, mode })}
          />
        ))}
      </ChipRow>
      <Card gap="lg">
        <SecretText size="large">{value}</SecretText>
        {recipe.mode === 'pin' ? (
          <Text variant="caption" tone="muted">
            {t('generator.pinNote')}
          </Text>
        ) : (
          <StrengthMeter value={value} />
        )}
        <Row wrap gap="sm">
          <Button
            label={t('generator.generate')}
            icon={RefreshCw}
            variant="secondary"
            style={styles.button}
            onPress={() => generate(recipe)}
          />
          <Button
            label={action.label}
            icon={action.icon}
            style={styles.button}
            onPress={handOver}
          />
        </Row>
      </Card>
      <RecipeOptions recipe={recipe} onChange={(changes) => generate({ ...recipe, ...changes })} />
    </Column>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
